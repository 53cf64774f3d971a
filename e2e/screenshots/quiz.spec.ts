import path from 'node:path'

import { SCREENSHOT_DIRECTORY } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import type { Device } from '../support/Device'
import { TODAY } from '../support/DevServer'
import { fetchEdition, overrideEdition } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import { createLongText } from '../support/longText'
import {
  answerQuestions,
  fetchQuiz,
  playPastQuizzes,
  playTodaysQuiz,
  QUIZ_ROUTE,
} from '../support/quizzes'

function captureWithText(device: Device, text: string, name: string): Promise<void> {
  return captureWhenVisible(device, device.page.getByText(text), `quiz/${name}`)
}

test('start, result, share image and review', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [2, 3, 4, 5, 6, 7])
  await device.sendRequest('POST', '/leagues/join', { code: 'K7MQ4X' })
  await device.launch('/quiz')
  await captureWithText(device, '6-day streak', 'start')
  await playTodaysQuiz(device, server)
  await captureWithText(device, 'Seven days running', 'result')

  await page.getByRole('button', { name: 'Share as an image' }).click()
  await captureWithText(device, 'Your turn', 'share-image')
  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Share image' }).click()
  await (await downloadPromise).saveAs(path.join(SCREENSHOT_DIRECTORY, 'quiz/shared-image.png'))

  await device.launch('/quiz')
  await captureWithText(device, 'Seven days running', 'played')
  await page.getByRole('button', { name: 'Review answers' }).click()
  await captureWithText(device, 'Read the story', 'review')
  await device.sendRequest('DELETE', '/users/me')
})

test('question, reveal and resume', async ({ device, page, server }) => {
  const quiz = await fetchQuiz(server)
  await device.launch(QUIZ_ROUTE)
  await answerQuestions(page, quiz, [0, 1])
  await captureWithText(device, 'Question 3 of 5', 'question')
  // With a screen reader, the reveal stays on screen.
  await device.setOptions({ isScreenReaderEnabled: true })
  await device.launch(QUIZ_ROUTE)
  await answerQuestions(page, quiz, [2])
  await captureWithText(device, 'Your answer', 'reveal')
  await device.launch('/quiz')
  await captureWithText(device, 'Resume the quiz', 'resume')
})

test('a void question with maximum-length text', async ({ device, page, server }) => {
  const quiz = await fetchQuiz(server)
  Object.assign(quiz.questions[0]!, {
    isVoid: true,
    text: `${createLongText(139)}?`,
    options: [1, 2, 3, 4].map((number) => `${createLongText(59)}${number}`),
  })
  await page.route(server.url + QUIZ_ROUTE, (route) => route.fulfill({ json: quiz }))
  await playPastQuizzes(device, server, [8])
  await device.launch('/quiz')
  await page.getByRole('button', { name: 'Play again for practice' }).click()
  await captureWithText(device, 'Start practice', 'practice-intro')
  await page.getByRole('button', { name: 'Start practice' }).click()
  await captureWithText(device, 'We withdrew', 'void-maximum-length')
  await answerQuestions(page, quiz)
  await captureWithText(device, 'Includes 1 point', 'practice-result')
  await page.getByRole('button', { name: 'Review answers' }).click()
  await captureWithText(device, 'Point given', 'review-void')
})

test('offline, waiting and late', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [6, 7])
  await device.launch('/quiz')
  await expect(page.getByText('2-day streak')).toBeVisible()
  await device.setAirplaneMode(true)
  await captureWithText(device, 'Play now', 'offline')
  await page.getByRole('button', { name: 'Start the quiz' }).click()
  await answerQuestions(page, await fetchQuiz(server))
  await captureWithText(device, 'Waiting to count', 'waiting')
  await server.setClock('2027-01-09T08:00:00+05:30')
  await device.launch('/quiz')
  await captureWithText(device, 'Connect for', 'overdue')
})

test('before today’s quiz arrives and after it closes', async ({ device, page, server }) => {
  await server.setClock(`${TODAY}T23:59:00+05:30`)
  await device.launch('/quiz')
  await captureWithText(device, 'has closed', 'closed')
  await overrideEdition(page, server, await fetchEdition(server, TODAY))
  await server.setClock('2027-01-09T06:10:00+05:30')
  await device.launch('/quiz')
  await captureWithText(device, 'It arrives with the brief', 'upcoming')
})

test('loading, error and not found', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/editions', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/editions/latest`)
  await device.launch('/quiz')
  await captureWithText(device, 'Daily quiz', 'loading')
  releaseRequests()
  await captureWithText(device, 'Try again', 'error')
  await device.launch('/quizzes/unknown')
  await captureWithText(device, 'No quiz here', 'not-found')
})
