import { createTestRuntime } from './createTestRuntime'
import { createEdition, serveEditions } from './factories/editions'
import { advanceTime, renderApp } from './renderApp'

const RESPONSE_DELAY_MS = 100

/** Launches the app at `url` with `edition` as the latest one, and waits for it to load. */
export async function renderEdition(edition = createEdition(), url = '/') {
  const runtime = createTestRuntime()
  serveEditions(runtime.server, [edition])
  const router = await renderApp(runtime, url)
  await advanceTime(RESPONSE_DELAY_MS)
  return { ...runtime, router }
}
