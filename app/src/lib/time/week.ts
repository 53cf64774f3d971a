import { addToDate, getWeekStart, type IsoDate } from './ist'

export const DAYS_PER_WEEK = 7

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: IsoDate): IsoDate[] {
  const monday = getWeekStart(date)
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addToDate(monday, index, 'day'))
}
