import { addToDate, getWeekStart, type IsoDate } from '@/lib/time/ist'

import type { DailyAttempts } from './dailyAttempts'

const DAYS_PER_WEEK = 7

export type DayStatus = 'counted' | 'queued' | 'today' | 'missed' | 'upcoming'

function getDayStatus(dailyAttempts: DailyAttempts, date: IsoDate, today: IsoDate): DayStatus {
  const status = dailyAttempts[date]?.status
  if (status === 'counted' || status === 'queued') return status
  if (date === today) return 'today'
  return date < today ? 'missed' : 'upcoming'
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function getWeekDays(
  dailyAttempts: DailyAttempts,
  today: IsoDate,
): { date: IsoDate; status: DayStatus }[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addToDate(getWeekStart(today), index, 'day')
    return { date, status: getDayStatus(dailyAttempts, date, today) }
  })
}
