import { formatDate, formatIst, getIstDate, type Instant, type IsoDate } from './ist'

/** "Friday, 8 January" */
export function formatLongDate(date: IsoDate): string {
  return formatDate(date, 'dddd, D MMMM')
}

/** "Fri 8 Jan" */
export function formatShortDate(date: IsoDate): string {
  return formatDate(date, 'ddd D MMM')
}

/** "8:42 am IST" for an instant on `impliedDate`, and otherwise "7 Jan, 8:42 am IST". */
export function formatTimestamp(instant: Instant, impliedDate: IsoDate): string {
  const datePrefix = getIstDate(instant) === impliedDate ? '' : 'D MMM, '
  return formatIst(instant, `${datePrefix}h:mm a [IST]`)
}
