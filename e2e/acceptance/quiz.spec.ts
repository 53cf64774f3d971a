import type { Locator, Page } from '@playwright/test'

import { openConsole } from '../support/editorConsole'
import { expect, test } from '../support/fixtures'
import { completeOnboarding } from '../support/onboarding'
import {
  answerQuestions,
  fetchQuiz,
  playPastQuizzes,
  playTodaysQuiz,
  QUIZ_ROUTE,
} from '../support/quizzes'

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true })
}

/** The Quiz tab stays mounted beneath the Result screen, with the same text. */
function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

test('check 1: after onboarding, Badges is empty with a prompt', async ({ freshDevice, page }) => {
  await freshDevice.launch()
  await completeOnboarding(page, 'new_reader')

  await page.getByRole('tab', { name: 'Profile' }).click()

  await expect(page.getByText('No badges yet')).toBeVisible()
  await expect(page.getByRole('button', { name: /\. Locked, 0 of/ })).toHaveCount(5)
})

test('check 5: the first quiz gives the score, streak 1 and first_quiz', async ({
  device,
  page,
  server,
}) => {
  await playTodaysQuiz(device, server)

  await expect(getHeading(page, 'You scored 4 out of 5')).toBeVisible()
  await expect(getHeading(page, '1-day streak')).toBeVisible()
  await expect(getVisibleText(page, 'Your first quiz')).toBeVisible()
})

test('check 5: a replay is labelled as practice and is not counted', async ({
  device,
  page,
  server,
}) => {
  await playTodaysQuiz(device, server)
  await page.getByRole('button', { name: 'Play again for practice' }).click()
  await expect(getHeading(page, 'This one’s for practice')).toBeVisible()
  await page.getByRole('button', { name: 'Start practice' }).click()
  const quiz = await fetchQuiz(server)
  await answerQuestions(page, quiz, [0, 1, 2, 3])
  const responsePromise = page.waitForResponse(`${server.url}/attempts`)

  await answerQuestions(page, quiz, [4])

  expect(await (await responsePromise).json()).toMatchObject({ score: 4, counted: false })
  await expect(getVisibleText(page, /^Practice doesn’t count/)).toBeVisible()
})

test('check 6: the seventh day gives streak 7 and streak_7', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [2, 3, 4, 5, 6, 7])

  await playTodaysQuiz(device, server)

  await expect(getHeading(page, '7-day streak')).toBeVisible()
  await expect(getVisibleText(page, 'Seven days running')).toBeVisible()
})

test('check 7: a missed day resets the streak and keeps the best', async ({
  device,
  page,
  server,
}) => {
  await playPastQuizzes(device, server, [4, 5, 6])

  await playTodaysQuiz(device, server)

  await expect(getHeading(page, '1-day streak')).toBeVisible()
  await expect(getVisibleText(page, 'Best: 3')).toBeVisible()
})

test('check 12: Share score gives the score out of 5 and the date', async ({
  device,
  page,
  server,
}) => {
  await playTodaysQuiz(device, server)

  const text = await device.captureSharedText(() =>
    page.getByRole('button', { name: 'Share score' }).click(),
  )

  expect(text).toMatch(
    /^First Chai quiz, 8 Jan 2027\n4\/5 in \d+ seconds\n🟩🟩🟥🟩🟩\n1-day streak$/u,
  )
})

for (const { chosenLetter, correctIndex } of [
  { chosenLetter: 'A', correctIndex: 3 },
  { chosenLetter: 'D', correctIndex: 0 },
]) {
  test(`choosing ${chosenLetter} scrolls to an off-screen correct option`, async ({
    device,
    page,
    server,
  }) => {
    const quiz = await fetchQuiz(server)
    const options = [...'ABCD'].map((letter) => `Option ${letter} ${'is very long '.repeat(12)}`)
    Object.assign(quiz.questions[0]!, { options, correctIndex })
    await page.route(server.url + QUIZ_ROUTE, (route) => route.fulfill({ json: quiz }))
    await page.setViewportSize({ width: 320, height: 568 })
    // With a screen reader, the reveal stays on screen.
    await device.setOptions({ isScreenReaderEnabled: true })
    await device.launch(QUIZ_ROUTE)

    await page.getByRole('button', { name: `Option ${chosenLetter}` }).click()

    await expect(page.getByRole('button', { name: /Correct$/ })).toBeInViewport({ ratio: 1 })
  })
}

test('closing the app resumes the attempt with its answers', async ({ device, page, server }) => {
  const quiz = await fetchQuiz(server)
  await device.launch(QUIZ_ROUTE)
  await answerQuestions(page, quiz, [0, 1, 2])

  await device.launch('/quiz')
  await page.getByRole('button', { name: 'Resume the quiz' }).click()
  await answerQuestions(page, quiz, [3, 4])

  await expect(getHeading(page, 'You scored 4 out of 5')).toBeVisible()
})

test('an offline attempt survives a restart and counts on reconnect', async ({
  device,
  page,
  server,
}) => {
  await playTodaysQuiz(device, server, { isOffline: true })
  await device.launch('/quiz')
  await expect(getVisibleText(page, /^Waiting to count.*23:59\sIST/)).toBeVisible()

  await device.setAirplaneMode(false)

  await expect(getHeading(page, '1-day streak')).toBeVisible()
  expect(await device.sendRequest('GET', '/users/me')).toMatchObject({ quizzesPlayed: 1 })
})

test('an offline attempt that arrives the next day is explained', async ({
  device,
  page,
  server,
}) => {
  await playTodaysQuiz(device, server, { isOffline: true })
  await server.setClock('2027-01-09T00:10:00+05:30')
  await device.launch('/quiz')

  await device.setAirplaneMode(false)

  await expect(getVisibleText(page, /^Friday’s answers reached us after 23:59\sIST/)).toBeVisible()
})

test('an attempt counts by itself once the server recovers', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/attempts', statusCode: 503 })
  await playTodaysQuiz(device, server)
  await expect(getVisibleText(page, /^Waiting to count/)).toBeVisible()

  await server.clearFaults()

  await expect(getHeading(page, '1-day streak')).toBeVisible()
})

// Voiding is permanent, so no other test plays the quiz of 1 January.
test('a question that an editor voids adds its point to a past score', async ({
  context,
  device,
  page,
  server,
}) => {
  const quiz = await fetchQuiz(server, '2027-01-01')
  const { sectionId, text } = quiz.questions[2]!
  await playPastQuizzes(device, server, [1])
  const editorPage = await context.newPage()
  await openConsole(editorPage, server, `/editions/${quiz.editionId}?section=${sectionId}`)
  const article = editorPage.getByRole('article').filter({ hasText: text })

  await article.getByText('Quiz question').click()
  await article.getByRole('button', { name: 'Void question' }).click()
  await article.getByRole('alertdialog').getByRole('button', { name: 'Void question' }).click()
  await expect(editorPage.getByRole('status')).toContainText('Question voided')
  await device.launch('/archive')

  await expect(page.getByText('Quiz: 5/5')).toBeVisible()
})
