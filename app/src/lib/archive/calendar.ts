import { strings } from '@/i18n'
import { addToDate, formatDate, getWeekStart, type IsoDate } from '@/lib/time/ist'
import { DAYS_PER_WEEK, listWeekDates } from '@/lib/time/week'

/** A calendar month as YYYY-MM. These compare correctly as strings. */
export type IsoMonth = string

export function getMonth(date: IsoDate): IsoMonth {
  return formatDate(date, 'YYYY-MM')
}

export function addMonths(month: IsoMonth, amount: number): IsoMonth {
  return getMonth(addToDate(`${month}-01`, amount, 'month'))
}

/** "January 2027" */
export function formatMonth(month: IsoMonth): string {
  return formatDate(`${month}-01`, 'MMMM YYYY')
}

/** Returns rows from Monday to Sunday, with null for a day of another month. */
export function listCalendarWeeks(month: IsoMonth): (IsoDate | null)[][] {
  const weeks = []
  let monday = getWeekStart(`${month}-01`)
  while (getMonth(monday) <= month) {
    weeks.push(listWeekDates(monday).map((date) => (getMonth(date) === month ? date : null)))
    monday = addToDate(monday, DAYS_PER_WEEK, 'day')
  }
  return weeks
}

/** "Friday, 8 January 2027, today, no brief" */
export function formatDayLabel(
  date: IsoDate,
  { isToday, isEditionMissing }: { isToday: boolean; isEditionMissing: boolean },
): string {
  const { today, noEdition } = strings.archive.calendar
  return [formatDate(date, 'dddd, D MMMM YYYY'), isToday && today, isEditionMissing && noEdition]
    .filter(Boolean)
    .join(', ')
}
