import { fireEvent, screen } from '@testing-library/react-native'

import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile, serveNicknameChanges } from '@test/factories/account'
import { YESTERDAY } from '@test/factories/editions'
import { createCountedAttempt } from '@test/factories/quizzes'
import { quitApp } from '@test/renderApp'
import { createQuizRuntime, renderLoadedApp } from '@test/renderQuiz'
import { pressControl } from '@test/userActions'

const PROFILE = createProfile({
  streak: { current: 3, best: 6 },
  quizzesPlayed: 19,
  badges: [{ type: 'first_quiz', earnedAt: '2026-12-12T03:00:00Z' }],
  recentAttempts: [createCountedAttempt({ date: YESTERDAY })],
})

async function renderProfile(profile = PROFILE) {
  const runtime = createQuizRuntime({ profile })
  const router = await renderLoadedApp(runtime, '/profile')
  return { ...runtime, router }
}

async function renderOfflineProfile(runtime) {
  runtime.services.network.setState({ isConnected: false })
  runtime.server.onAny().networkError()
  await renderLoadedApp(runtime, '/profile')
}

function getLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
}

test('shows the streaks and the number of quizzes played', async () => {
  await renderProfile()

  expect(getLabels(/: \d+$/)).toEqual(['Current streak: 3', 'Best streak: 6', 'Quizzes played: 19'])
})

test('marks the days played this week', async () => {
  await renderProfile()

  expect(getLabels(/day, played$/)).toEqual(['Thursday, played'])
})

test('shows earned badges with their date and locked ones with their progress', async () => {
  await renderProfile()

  expect(getLabels(/Earned|Locked/)).toEqual([
    'First quiz. Earned on 12 Dec 2026',
    'Perfect five. Locked, 4 of 5',
    '7-day streak. Locked, 3 of 7',
    '30-day streak. Locked, 3 of 30',
    'Perfect week. Locked, 0 of 7',
  ])
})

test('a badge opens its requirement', async () => {
  await renderProfile()

  await pressControl(/^Perfect week/)

  expect(screen.getByText('Score five out of five, seven days running.')).toBeOnTheScreen()
})

test('without badges, the prompt leads to the quiz', async () => {
  const { router } = await renderProfile(createProfile())

  await pressControl('Go to the quiz')

  expect(router.getPathname()).toBe('/quiz')
})

test('shows a changed nickname', async () => {
  const { server } = await renderProfile()
  serveNicknameChanges(server)

  await pressControl('Change nickname')
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'night_owl')
  await pressControl('Save nickname')

  expect(screen.getByRole('heading', { name: 'night_owl' })).toBeOnTheScreen()
})

test('an offline launch shows the stored profile and its age', async () => {
  await renderOfflineProfile(await quitApp(await renderProfile()))

  expect(screen.getByLabelText('Current streak: 3')).toBeOnTheScreen()
  expect(screen.getByText('You’re offline. Last updated 7:12 am IST.')).toBeOnTheScreen()
})

test('a first launch without a server keeps Settings and saved stories reachable', async () => {
  await renderOfflineProfile(createTestRuntime())

  expect(screen.getByText('We can’t load your streak and badges right now.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Saved stories' })).toBeOnTheScreen()
})
