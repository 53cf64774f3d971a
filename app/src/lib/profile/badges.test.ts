import { createProfile } from '@test/factories/account'
import { createCountedAttempt } from '@test/factories/quizzes'

import { findNextBadge, listBadges } from './badges'

const PROFILE = createProfile({
  streak: { current: 6, best: 6 },
  quizzesPlayed: 6,
  badges: [{ type: 'first_quiz', earnedAt: '2027-01-01T19:00:00Z' }],
  recentAttempts: [createCountedAttempt({ score: 4 })],
})

test('dates an earned badge in IST', () => {
  expect(listBadges(PROFILE)[0].earnedDate).toBe('2027-01-02')
})

test('the next badge is the locked one with the most progress', () => {
  expect(findNextBadge(PROFILE)).toEqual({
    type: 'streak_7',
    progress: 6,
    target: 7,
    earnedDate: null,
  })
})

test('the next badge of a new player is first_quiz', () => {
  expect(findNextBadge(createProfile()).type).toBe('first_quiz')
})
