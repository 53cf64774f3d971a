import { createProfile } from '@test/factories/account'
import { TODAY } from '@test/factories/editions'
import { createAttempt, createCountedAttempt, createQuiz } from '@test/factories/quizzes'

import { buildScorecard, formatShareText } from './scorecard'

const PROFILE = createProfile({
  streak: { current: 7, best: 7 },
  recentAttempts: [createCountedAttempt()],
})

function getSharedLines(attempt, quiz = createQuiz()) {
  return formatShareText(buildScorecard(quiz, attempt, PROFILE)).split('\n')
}

test('shares the date, score, grid and streak', () => {
  expect(getSharedLines(createAttempt())).toEqual([
    'First Chai quiz, 8 Jan 2027',
    '4/5 in 41 seconds',
    '🟩🟩🟥🟩🟩',
    '7-day streak',
  ])
})

test('labels practice and omits the streak', () => {
  const lines = getSharedLines(createAttempt({ id: 'practice', isPractice: true }))

  expect(lines.slice(3)).toEqual(['Practice'])
})

test('a question that was voided after the attempt adds its point', () => {
  const lines = getSharedLines(createAttempt(), createQuiz(TODAY, { voidIndex: 2 }))

  expect(lines.slice(1, 3)).toEqual(['5/5 in 41 seconds', '🟩🟩🟪🟩🟩'])
})

test.each([
  [200, '4/5 in 1 second'],
  [119_400, '4/5 in 119 seconds'],
  [125_000, '4/5 in 2 min 5 s'],
])('a duration of %i ms reads "%s"', (durationMs, expected) => {
  expect(getSharedLines(createAttempt({ durationMs }))[1]).toBe(expected)
})
