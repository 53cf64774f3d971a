import { focusManager } from '@tanstack/react-query'

import { createAttempt } from '@test/factories/quizzes'

import { addAttempt, updateAttempt, useAttemptsStore } from './attemptsStore'
import { getElapsedMs, startStopwatch, useStopwatchStore } from './stopwatch'

const HOUR_MS = 3_600_000
const clock = { getNow: () => Date.now() }

let stopStopwatch

beforeEach(() => {
  jest.useFakeTimers()
  useAttemptsStore.reset()
  useStopwatchStore.reset()
  addAttempt(createAttempt({ id: 'daily', status: 'playing' }))
  stopStopwatch = startStopwatch(clock, 'daily')
  jest.advanceTimersByTime(2_500)
})

afterEach(() => stopStopwatch())

test('stores each whole second while it runs', () => {
  expect(getElapsedMs('daily')).toBe(2_000)
})

test('stores the remainder once when it is stopped twice', () => {
  stopStopwatch()
  jest.advanceTimersByTime(700)
  stopStopwatch()

  expect(getElapsedMs('daily')).toBe(2_500)
})

test('excludes time in the background', () => {
  focusManager.setFocused(false)
  jest.advanceTimersByTime(HOUR_MS)
  focusManager.setFocused(true)
  jest.advanceTimersByTime(500)

  expect(getElapsedMs('daily')).toBe(3_000)
})

test.each([
  [-HOUR_MS, 2_000],
  [HOUR_MS, 7_000],
])('a clock change of %i ms leaves %i ms', (changeMs, expectedMs) => {
  jest.setSystemTime(Date.now() + changeMs)

  stopStopwatch()

  expect(getElapsedMs('daily')).toBe(expectedMs)
})

test.each([
  ['playing', { daily: 2_500, practice: 1_000 }],
  ['counted', { practice: 1_000 }],
])('timing practice beside a %s daily attempt stores %j', (status, expected) => {
  stopStopwatch()
  updateAttempt('daily', { status })
  addAttempt(createAttempt({ id: 'practice', isPractice: true, status: 'playing' }))

  stopStopwatch = startStopwatch(clock, 'practice')
  jest.advanceTimersByTime(1_000)

  expect(useStopwatchStore.getState().elapsedMsByAttemptId).toEqual(expected)
})
