import { getWeekDays } from './week'

test('gives each day from Monday to Sunday its status, across a year end', () => {
  const dailyAttempts = {
    '2026-12-28': { status: 'counted' },
    '2026-12-30': { status: 'late' },
    '2026-12-31': { status: 'queued' },
    '2027-01-01': { status: 'playing' },
  }

  expect(getWeekDays(dailyAttempts, '2027-01-01')).toEqual([
    { date: '2026-12-28', status: 'counted' },
    { date: '2026-12-29', status: 'missed' },
    { date: '2026-12-30', status: 'missed' },
    { date: '2026-12-31', status: 'queued' },
    { date: '2027-01-01', status: 'today' },
    { date: '2027-01-02', status: 'upcoming' },
    { date: '2027-01-03', status: 'upcoming' },
  ])
})
