import { PROFILE_KEY } from '@/lib/account/queries'
import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile } from '@test/factories/account'
import { YESTERDAY } from '@test/factories/editions'
import { createAttempt, createCountedAttempt } from '@test/factories/quizzes'

import { addAttempt, getAttempts, useAttemptsStore } from './attemptsStore'
import { storeResult } from './results'

const RESULT = { score: 4, counted: true, streak: { current: 7, best: 9 }, newBadges: ['streak_7'] }

let runtime

async function receiveResult(attempt, overrides = {}) {
  addAttempt(attempt)
  await storeResult(runtime, attempt, { id: attempt.id, ...RESULT, ...overrides })
  await jest.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
  useAttemptsStore.reset()
  runtime = createTestRuntime()
  runtime.queryClient.setQueryData(PROFILE_KEY, createProfile({ quizzesPlayed: 18 }))
})

test('a counted result updates the stored profile', async () => {
  await receiveResult(createAttempt())

  expect(runtime.queryClient.getQueryData(PROFILE_KEY)).toMatchObject({
    streak: { current: 7, best: 9 },
    quizzesPlayed: 19,
    badges: [{ type: 'streak_7', earnedAt: '2027-01-08T01:42:00.000Z' }],
    recentAttempts: [createCountedAttempt({ newBadges: ['streak_7'] })],
  })
})

test('a resent attempt is added to the profile once', async () => {
  await receiveResult(createAttempt())
  await receiveResult(createAttempt())

  expect(runtime.queryClient.getQueryData(PROFILE_KEY).quizzesPlayed).toBe(19)
})

test.each([[PROFILE_KEY], [['leagues', 'ranking']]])(
  'a counted result invalidates %j',
  async (key) => {
    runtime.queryClient.setQueryData(['leagues', 'ranking'], {})

    await receiveResult(createAttempt())

    expect(runtime.queryClient.getQueryState(key).isInvalidated).toBe(true)
  },
)

test('a score that differs from the local one invalidates the quiz', async () => {
  const key = ['quiz', 'quiz-2027-01-08']
  runtime.queryClient.setQueryData(key, {})

  await receiveResult(createAttempt(), { score: 5 })

  expect(runtime.queryClient.getQueryState(key).isInvalidated).toBe(true)
})

test.each([
  ['late', { date: YESTERDAY }],
  ['uncounted', {}],
  ['uncounted', { date: YESTERDAY, isPractice: true }],
])('counted=false gives the status %s for %j', async (expectedStatus, overrides) => {
  await receiveResult(createAttempt(overrides), { counted: false, newBadges: [] })

  expect(getAttempts()[0].status).toBe(expectedStatus)
})

test('practice that the server counts becomes the daily attempt', async () => {
  await receiveResult(createAttempt({ isPractice: true }))

  expect(getAttempts()).toMatchObject([{ isPractice: false, status: 'counted' }])
})
