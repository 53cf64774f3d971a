/**
 * Every date and time in the app is IST, whatever the phone's zone. IST has no daylight saving, so
 * this module adds a fixed offset in UTC mode. dayjs's timezone plugin depends on Intl behaviour
 * that has been wrong on Hermes.
 */
import dayjs, { type Dayjs } from 'dayjs'
import utc from 'dayjs/plugin/utc'

dayjs.extend(utc)

const IST_OFFSET_MINUTES = 330
const DATE_FORMAT = 'YYYY-MM-DD'

/** Epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = number | string

/** A calendar date as YYYY-MM-DD. These compare correctly as strings. */
export type IsoDate = string

function toIstWallClock(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(IST_OFFSET_MINUTES, 'minute')
}

export function formatIst(instant: Instant, template: string): string {
  return toIstWallClock(instant).format(template)
}

export function getIstDate(instant: Instant): IsoDate {
  return formatIst(instant, DATE_FORMAT)
}

/** Returns the epoch milliseconds at which IST clocks show `time` (HH:mm) on `date`. */
export function getIstTimestamp(date: IsoDate, time: string): number {
  return dayjs.utc(`${date}T${time}`).subtract(IST_OFFSET_MINUTES, 'minute').valueOf()
}

export function formatDate(date: IsoDate, template: string): string {
  return dayjs.utc(date).format(template)
}

export function addToDate(date: IsoDate, amount: number, unit: 'day' | 'month'): IsoDate {
  return dayjs.utc(date).add(amount, unit).format(DATE_FORMAT)
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  const daysSinceMonday = (dayjs.utc(date).day() + 6) % 7
  return addToDate(date, -daysSinceMonday, 'day')
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && formatDate(text, DATE_FORMAT) === text
}
