import type { IsoDate } from '@/lib/time/ist'
import { listWeekDates } from '@/lib/time/week'

import type { DailyAttempts } from './dailyAttempts'

export type DayStatus = 'counted' | 'queued' | 'today' | 'missed' | 'upcoming'

function getDayStatus(dailyAttempts: DailyAttempts, date: IsoDate, today: IsoDate): DayStatus {
  const status = dailyAttempts[date]?.status
  if (status === 'counted' || status === 'queued') return status
  if (date === today) return 'today'
  return date < today ? 'missed' : 'upcoming'
}

export function getWeekDays(
  dailyAttempts: DailyAttempts,
  today: IsoDate,
): { date: IsoDate; status: DayStatus }[] {
  return listWeekDates(today).map((date) => ({
    date,
    status: getDayStatus(dailyAttempts, date, today),
  }))
}
