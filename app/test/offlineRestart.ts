import { advanceTime, quitApp, renderApp } from './renderApp'
import { SETTLE_DELAY_MS } from './userActions'

/** Quits the app, then launches it at `url` with no network. Returns the new runtime. */
export async function restartOffline(runtime, url) {
  const nextRuntime = await quitApp(runtime)
  nextRuntime.services.network.setState({ isConnected: false })
  nextRuntime.server.onAny().networkError()
  await renderApp(nextRuntime, url)
  await advanceTime(SETTLE_DELAY_MS)
  return nextRuntime
}
