import { createAttempt } from '@test/factories/quizzes'

import { addAttempt, getAttempts, useAttemptsStore } from './attemptsStore'

function addAttempts(count, overrides = {}) {
  for (let index = 0; index < count; index++) {
    addAttempt(createAttempt({ id: `attempt-${index}`, ...overrides }))
  }
}

beforeEach(() => useAttemptsStore.reset())

test('keeps the latest 14 daily attempts', () => {
  addAttempts(100)

  expect(getAttempts()).toHaveLength(14)
  expect(getAttempts()[0].id).toBe('attempt-86')
})

test('keeps 10 practice attempts without evicting a daily attempt', () => {
  addAttempt(createAttempt({ id: 'daily' }))

  addAttempts(100, { isPractice: true })

  expect(getAttempts()).toHaveLength(11)
  expect(getAttempts()[0].id).toBe('daily')
})

test('adding a stored id again keeps its answers', () => {
  addAttempt(createAttempt({ answers: [2] }))

  addAttempt(createAttempt({ answers: [] }))

  expect(getAttempts()).toMatchObject([{ answers: [2] }])
})
