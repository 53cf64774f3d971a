import { act, fireEvent, screen } from '@testing-library/react-native'

import { addAttempt } from '@/lib/quiz/attemptsStore'
import { createProfile } from '@test/factories/account'
import { serveEditions, TODAY, YESTERDAY } from '@test/factories/editions'
import {
  createAttempt,
  createCountedAttempt,
  createQuiz,
  createResultHandler,
} from '@test/factories/quizzes'
import { createQuizRuntime, renderLoadedApp } from '@test/renderQuiz'
import { pressControl } from '@test/userActions'

const PLAYED_PROFILE = createProfile({ recentAttempts: [createCountedAttempt()] })

async function renderQuizTab(options = {}) {
  const runtime = createQuizRuntime(options)
  await renderLoadedApp(runtime, '/quiz')
  return runtime
}

test('offers today’s quiz with the current streak', async () => {
  await renderQuizTab({ profile: createProfile({ streak: { current: 6, best: 9 } }) })

  expect(screen.getByRole('button', { name: 'Start the quiz' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: '6-day streak' })).toBeOnTheScreen()
})

test('a double tap on Start opens one quiz', async () => {
  const router = await renderLoadedApp(createQuizRuntime(), '/quiz')
  const startButton = screen.getByRole('button', { name: 'Start the quiz' })
  fireEvent.press(startButton)
  fireEvent.press(startButton)

  await pressControl('Close')

  expect(router.getPathname()).toBe('/quiz')
})

test('offline, it dates a streak that may have lapsed', async () => {
  const recentAttempts = [createCountedAttempt({ date: '2027-01-06' })]
  const profile = createProfile({ streak: { current: 6, best: 6 }, recentAttempts })
  const { services } = await renderQuizTab({ profile })

  await act(async () => services.network.setState({ isConnected: false }))

  expect(screen.getByText(/^It was 6 days on Wed 6 Jan/)).toBeOnTheScreen()
})

test('resumes an unfinished attempt', async () => {
  addAttempt(createAttempt({ status: 'playing', answers: [0, 1] }))
  await renderQuizTab()

  await pressControl('Resume the quiz')

  expect(screen.getByRole('heading', { name: 'Question 3 of 5' })).toBeOnTheScreen()
})

test('shows a result from a previous phone', async () => {
  await renderQuizTab({ profile: PLAYED_PROFILE })

  expect(screen.getByRole('heading', { name: 'You scored 4 out of 5' })).toBeOnTheScreen()
})

test('explains the point from a question that was voided later', async () => {
  await renderQuizTab({ profile: PLAYED_PROFILE, quiz: createQuiz(TODAY, { voidIndex: 2 }) })

  expect(screen.getByRole('heading', { name: 'You scored 5 out of 5' })).toBeOnTheScreen()
  expect(screen.getByText('Includes 1 point for a question we withdrew')).toBeOnTheScreen()
})

test('offers yesterday’s quiz as practice before today’s arrives', async () => {
  await renderQuizTab({ quiz: createQuiz(YESTERDAY), now: `${TODAY}T06:00:00+05:30` })

  expect(screen.getByText('It arrives with the brief, by 07:00 IST.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Practise Thursday’s quiz' })).toBeOnTheScreen()
})

test('offline without today’s quiz, it asks the player to connect', async () => {
  const { services } = await renderQuizTab({ quiz: createQuiz(YESTERDAY) })

  await act(async () => services.network.setState({ isConnected: false }))

  expect(screen.getByText('Connect for today’s quiz')).toBeOnTheScreen()
})

test('says that the streak is safe when the server has no quiz', async () => {
  const runtime = createQuizRuntime()
  runtime.server
    .onGet('/editions/latest')
    .reply(404, { code: 'EDITION_NOT_FOUND', message: 'None' })

  await renderLoadedApp(runtime, '/quiz')

  expect(screen.getByText(/A day without a quiz never breaks your streak/)).toBeOnTheScreen()
})

test('says that the quiz has closed at 23:59 IST', async () => {
  await renderQuizTab({ now: `${TODAY}T23:59:00+05:30` })

  expect(screen.getByRole('heading', { name: 'Today’s quiz has closed' })).toBeOnTheScreen()
})

test('explains yesterday’s late attempt until it is dismissed', async () => {
  addAttempt(createAttempt({ date: YESTERDAY }))
  const runtime = createQuizRuntime()
  runtime.server.onPost('/attempts').reply(createResultHandler({ counted: false }))
  await renderLoadedApp(runtime, '/quiz')
  expect(screen.getByText(/^Thursday’s answers reached us after/)).toBeOnTheScreen()

  await pressControl('OK')

  expect(screen.queryByText(/^Thursday’s answers/)).toBeNull()
})

test('Try again recovers from a failed load', async () => {
  const runtime = createQuizRuntime()
  runtime.services.network.setState({ isConnected: false })
  runtime.server.onGet('/editions/latest').networkError()
  await renderLoadedApp(runtime, '/quiz')
  serveEditions(runtime.server)

  await pressControl('Try again')

  expect(screen.getByRole('button', { name: 'Start the quiz' })).toBeOnTheScreen()
})
