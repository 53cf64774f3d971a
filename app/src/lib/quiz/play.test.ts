import { PROFILE_KEY } from '@/lib/account/queries'
import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile } from '@test/factories/account'
import { createAttempt, createCountedAttempt, createQuiz } from '@test/factories/quizzes'

import { addAttempt, findAttempt, useAttemptsStore } from './attemptsStore'
import { getNextAttempt, recordAnswer } from './play'

beforeEach(() => useAttemptsStore.reset())

describe('getNextAttempt', () => {
  test.each([
    ['2027-01-07T22:00:00+05:30', false],
    ['2027-01-08T23:58:59+05:30', false],
    ['2027-01-08T23:59:00+05:30', true],
    ['2027-01-09T06:00:00+05:30', true],
  ])('at %s an unplayed quiz of 8 January has isPractice=%s', (now, isPractice) => {
    expect(getNextAttempt(createTestRuntime({ now }), createQuiz()).isPractice).toBe(isPractice)
  })

  test.each([
    ['queued', true],
    ['counted', true],
    ['refused', false],
  ])('after a %s daily attempt the next has isPractice=%s', (status, isPractice) => {
    addAttempt(createAttempt({ status }))

    expect(getNextAttempt(createTestRuntime(), createQuiz())).toMatchObject({
      isPractice,
      answers: [],
    })
  })

  test('a quiz that was played on another phone is practice', () => {
    const runtime = createTestRuntime()
    const profile = createProfile({ recentAttempts: [createCountedAttempt()] })
    runtime.queryClient.setQueryData(PROFILE_KEY, profile)

    expect(getNextAttempt(runtime, createQuiz()).isPractice).toBe(true)
  })

  test('resumes a daily attempt that was begun before the deadline', () => {
    addAttempt(createAttempt({ id: 'daily', status: 'playing', answers: [0] }))
    const runtime = createTestRuntime({ now: '2027-01-08T23:59:10+05:30' })

    expect(getNextAttempt(runtime, createQuiz()).id).toBe('daily')
  })

  test('resumes unfinished practice', () => {
    addAttempt(createAttempt({ status: 'counted' }))
    addAttempt(createAttempt({ id: 'practice', isPractice: true, status: 'playing', answers: [0] }))

    expect(getNextAttempt(createTestRuntime(), createQuiz()).id).toBe('practice')
  })
})

describe('recordAnswer', () => {
  const LAST_ANSWER = { attemptId: 'daily', questionIndex: 4, optionIndex: 3 }

  beforeEach(() =>
    addAttempt(createAttempt({ id: 'daily', status: 'playing', answers: [0, 1, 0, 3] })),
  )

  test('the last answer scores and queues the attempt', () => {
    recordAnswer(createQuiz(), LAST_ANSWER)

    expect(findAttempt('daily')).toMatchObject({ status: 'queued', score: 3 })
  })

  test('ignores a second answer to the same question', () => {
    recordAnswer(createQuiz(), LAST_ANSWER)
    recordAnswer(createQuiz(), { ...LAST_ANSWER, optionIndex: 0 })

    expect(findAttempt('daily').answers).toEqual([0, 1, 0, 3, 3])
  })

  test('any answer to a void question earns the point', () => {
    recordAnswer(createQuiz(undefined, { voidIndex: 4 }), LAST_ANSWER)

    expect(findAttempt('daily').score).toBe(4)
  })
})
