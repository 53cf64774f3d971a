import { createProfile } from '@test/factories/account'
import { TODAY, YESTERDAY } from '@test/factories/editions'
import { createCountedAttempt } from '@test/factories/quizzes'

import { summariseStreak } from './streakSummary'

const OFFLINE = { today: TODAY, isProfileStale: true, isTodayQueued: false }

function createStreakProfile(current, lastCountedDate) {
  return createProfile({
    streak: { current, best: current },
    recentAttempts: [createCountedAttempt({ date: lastCountedDate })],
  })
}

test('a stale streak that includes yesterday is current', () => {
  expect(summariseStreak(createStreakProfile(6, YESTERDAY), OFFLINE)).toEqual({
    title: '6-day streak',
    note: null,
  })
})

test('a stale streak with a gap is dated instead of current', () => {
  expect(summariseStreak(createStreakProfile(6, '2027-01-06'), OFFLINE)).toEqual({
    title: 'Your streak',
    note: 'It was 6 days on Wed 6 Jan. Connect to update it.',
  })
})

test('a refreshed streak with a gap is current', () => {
  const context = { ...OFFLINE, isProfileStale: false }

  expect(summariseStreak(createStreakProfile(6, '2027-01-06'), context).title).toBe('6-day streak')
})

test.each([
  [6, '6-day streak', 'Today makes it 7, once your answers count.'],
  [0, 'Your streak', 'It starts today, once your answers count.'],
])('a queued attempt is not yet added to a streak of %d', (current, title, note) => {
  const context = { ...OFFLINE, isTodayQueued: true }

  expect(summariseStreak(createStreakProfile(current, YESTERDAY), context)).toEqual({ title, note })
})
