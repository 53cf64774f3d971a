import { randomUUID } from 'node:crypto'

import { expect, type Page } from '@playwright/test'

import type { Device } from './Device'
import { type DevServer, NOW, TODAY } from './DevServer'
import type { ApiUser } from './leagues'
import type { Schemas } from '../../app/src/api/types'

type Quiz = Schemas['QuizResponse']

export const QUIZ_ROUTE = `/quizzes/quiz-${TODAY}`

/** Question indices. With a score of 4, only the third answer is wrong. */
const WRONG_ANSWER_ORDER = [2, 4, 0, 3, 1]

export function fetchQuiz(client: ApiUser | DevServer, date = TODAY): Promise<Quiz> {
  return client.sendRequest('GET', `/quizzes/quiz-${date}`)
}

function chooseAnswers({ questions }: Quiz, score: number): number[] {
  const wrongIndices = WRONG_ANSWER_ORDER.slice(0, questions.length - score)
  return questions.map(({ correctIndex, options }, index) =>
    wrongIndices.includes(index) ? (correctIndex + 1) % options.length : correctIndex,
  )
}

/** Answers the questions at `questionIndices` on the screen. A whole quiz scores 4. */
export async function answerQuestions(
  page: Page,
  quiz: Quiz,
  questionIndices = [0, 1, 2, 3, 4],
): Promise<void> {
  const answers = chooseAnswers(quiz, 4)
  for (const index of questionIndices) {
    await expect(page.getByRole('heading', { name: `Question ${index + 1} of 5` })).toBeVisible()
    const name = quiz.questions[index]!.options[answers[index]!]
    await page.getByRole('button', { name, exact: true }).click()
  }
}

export async function submitScore(
  user: ApiUser,
  score: number,
  durationMs: number,
  date = TODAY,
): Promise<void> {
  const quiz = await fetchQuiz(user, date)
  const answers = chooseAnswers(quiz, score)
  const attempt = { id: randomUUID(), quizId: quiz.id, answers, durationMs }
  await user.sendRequest('POST', '/attempts', attempt)
}

/** Submits a counted attempt on each of `days` in January 2027, then restores the clock. */
export async function playPastQuizzes(
  device: Device,
  server: DevServer,
  days: number[],
): Promise<void> {
  for (const day of days) {
    const date = `2027-01-0${day}`
    await server.setClock(`${date}T09:00:00+05:30`)
    await submitScore(device, 4, 41_000, date)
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
