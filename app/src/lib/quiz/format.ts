import { strings } from '@/i18n'
import { formatDate, type IsoDate } from '@/lib/time/ist'

const MAX_SECONDS_WITHOUT_MINUTES = 119

/** "41 seconds", or "2 min 5 s" */
export function formatAnsweringTime(durationMs: number): string {
  const seconds = Math.max(Math.round(durationMs / 1_000), 1)
  if (seconds <= MAX_SECONDS_WITHOUT_MINUTES) return strings.quiz.duration.seconds(seconds)
  return strings.quiz.duration.minutes(Math.floor(seconds / 60), seconds % 60)
}

/** "Friday" */
export function formatWeekday(date: IsoDate): string {
  return formatDate(date, 'dddd')
}

/** "8 Jan 2027" */
export function formatDateWithYear(date: IsoDate): string {
  return formatDate(date, 'D MMM YYYY')
}
