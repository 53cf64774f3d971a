import { PROFILE_KEY } from '@/lib/account/queries'
import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile } from '@test/factories/account'
import { TODAY } from '@test/factories/editions'
import { createAttempt, createCountedAttempt } from '@test/factories/quizzes'

import { addAttempt, updateAttempt, useAttemptsStore } from './attemptsStore'
import { isQuizPlayed, onPlayedQuizzesChange } from './playedQuizzes'

beforeEach(() => useAttemptsStore.reset())

test.each([
  [{ status: 'counted' }, true],
  [{ status: 'queued' }, true],
  [{ status: 'playing' }, false],
  [{ status: 'late' }, false],
  [{ status: 'refused' }, false],
  [{ status: 'queued', isPractice: true }, false],
])('isQuizPlayed after the attempt %j is %s', (overrides, expected) => {
  addAttempt(createAttempt(overrides))

  expect(isQuizPlayed(createTestRuntime(), TODAY)).toBe(expected)
})

test('notifies once as an attempt is played, queued and counted', () => {
  const listener = jest.fn()
  const unsubscribe = onPlayedQuizzesChange(createTestRuntime(), listener)

  addAttempt(createAttempt({ id: 'daily', status: 'playing' }))
  updateAttempt('daily', { status: 'queued' })
  updateAttempt('daily', { status: 'counted' })
  unsubscribe()

  expect(listener).toHaveBeenCalledTimes(1)
})

test('notifies when the profile has an attempt from another phone', () => {
  const runtime = createTestRuntime()
  const listener = jest.fn()
  const unsubscribe = onPlayedQuizzesChange(runtime, listener)

  runtime.queryClient.setQueryData(
    PROFILE_KEY,
    createProfile({ recentAttempts: [createCountedAttempt()] }),
  )
  unsubscribe()

  expect(listener).toHaveBeenCalledTimes(1)
})
