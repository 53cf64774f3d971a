import { createTestRuntime } from './createTestRuntime'
import { createEdition, serveEditions } from './factories/editions'
import { createQuiz, serveQuiz } from './factories/quizzes'
import { advanceTime, renderApp } from './renderApp'
import { SETTLE_DELAY_MS } from './userActions'

/** Returns a runtime whose server has `quiz` and its edition as the latest. */
export function createQuizRuntime({ now, quiz = createQuiz(), profile } = {}) {
  const runtime = createTestRuntime({ now })
  serveEditions(runtime.server, [createEdition(quiz.editionId)])
  serveQuiz(runtime.server, { quiz, profile })
  return runtime
}

/** Waits for the screen's requests, and then for those that depend on them. */
export async function renderLoadedApp(runtime, url) {
  const router = await renderApp(runtime, url)
  await advanceTime(SETTLE_DELAY_MS)
  await advanceTime(SETTLE_DELAY_MS)
  return router
}
