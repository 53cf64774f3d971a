import { randomUUID } from 'node:crypto'

import { expect, type Page } from '@playwright/test'

import type { Device } from './Device'
import { type DevServer, NOW, TODAY } from './DevServer'
import type { Schemas } from '../../app/src/api/types'

type Question = Schemas['QuestionResponse']

export const QUIZ_ROUTE = `/quizzes/quiz-${TODAY}`

export function fetchQuiz(server: DevServer, date = TODAY): Promise<Schemas['QuizResponse']> {
  return server.sendRequest('GET', `/quizzes/quiz-${date}`)
}

/** Only the third answer is wrong, so a whole quiz scores 4. */
function chooseAnswer({ correctIndex, options }: Question, questionIndex: number): number {
  return questionIndex === 2 ? (correctIndex + 1) % options.length : correctIndex
}

/** Answers the questions at `questionIndices` on the screen. */
export async function answerQuestions(
  page: Page,
  { questions }: Schemas['QuizResponse'],
  questionIndices = [0, 1, 2, 3, 4],
): Promise<void> {
  for (const index of questionIndices) {
    const question = questions[index]!
    await expect(page.getByRole('heading', { name: `Question ${index + 1} of 5` })).toBeVisible()
    const name = question.options[chooseAnswer(question, index)]
    await page.getByRole('button', { name, exact: true }).click()
  }
}

/** Submits a counted attempt on each of `days` in January 2027, then restores the clock. */
export async function playPastQuizzes(
  device: Device,
  server: DevServer,
  days: number[],
): Promise<void> {
  for (const day of days) {
    const date = `2027-01-0${day}`
    const quiz = await fetchQuiz(server, date)
    await server.setClock(`${date}T09:00:00+05:30`)
    await device.sendRequest('POST', '/attempts', {
      id: randomUUID(),
      quizId: quiz.id,
      answers: quiz.questions.map(chooseAnswer),
      durationMs: 41_000,
    })
  }
  await server.setClock(NOW)
}

/** Plays today's quiz from the Quiz tab to its result. */
export async function playTodaysQuiz(
  device: Device,
  server: DevServer,
  { isOffline = false } = {},
): Promise<void> {
  const { page } = device
  await device.launch('/quiz')
  await page.getByRole('button', { name: 'Start the quiz' }).click()
  if (isOffline) await device.setAirplaneMode(true)
  await answerQuestions(page, await fetchQuiz(server))
  await expect(page.getByRole('heading', { name: 'Friday’s quiz' })).toBeVisible()
}
