/** Reminder times are HH:mm in IST. Readers see and choose them on a 12-hour clock. */
import { strings } from '@/i18n'

export const TEASER_TIME = '19:00'

export type ClockTime = { hour: number; minute: string; period: 'am' | 'pm' }

export function parseClockTime(time: string): ClockTime {
  const hourOfDay = Number(time.slice(0, 2))
  return { hour: hourOfDay % 12 || 12, minute: time.slice(3), period: hourOfDay < 12 ? 'am' : 'pm' }
}

export function serialiseClockTime({ hour, minute, period }: ClockTime): string {
  const hourOfDay = (hour % 12) + (period === 'pm' ? 12 : 0)
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`
}

/** "7:30 am", with a no-break space. */
export function formatClockTime(time: string): string {
  const { hour, minute, period } = parseClockTime(time)
  return `${hour}:${minute}\u00a0${strings.notifications.time[period]}`
}

/** "7:30 am IST" */
export function formatZonedTime(time: string): string {
  return `${formatClockTime(time)}\u00a0${strings.notifications.time.zone}`
}
