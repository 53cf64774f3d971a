import { fireEvent, screen } from '@testing-library/react-native'

import { createTestRuntime } from './createTestRuntime'
import { createEdition, serveEditions } from './factories/editions'
import { createQuiz, serveQuiz } from './factories/quizzes'
import { advanceTime, renderApp } from './renderApp'

const RESPONSE_DELAY_MS = 10

/** Returns a runtime whose server has `quiz` and its edition as the latest. */
export function createQuizRuntime({ now, quiz = createQuiz(), profile } = {}) {
  const runtime = createTestRuntime({ now })
  serveEditions(runtime.server, [createEdition(quiz.editionId)])
  serveQuiz(runtime.server, { quiz, profile })
  return runtime
}

/** Waits for a screen's requests, and then for those that depend on them. */
export async function waitForResponses() {
  await advanceTime(RESPONSE_DELAY_MS)
  await advanceTime(RESPONSE_DELAY_MS)
}

export async function renderLoadedApp(runtime, url) {
  const router = await renderApp(runtime, url)
  await waitForResponses()
  return router
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await waitForResponses()
}
