import type { EditionSummary } from '@/api/types'

import { getMonth, type IsoMonth } from './calendar'

type Sources = {
  /** The server's list for the month; undefined until it has loaded. */
  monthEditions: EditionSummary[] | undefined
  /** The latest editions, which the phone keeps. */
  storedEditions: EditionSummary[]
  hasRequestFailed: boolean
}

/**
 * Returns the editions to show under `month`, newest first. If the month cannot be loaded and has
 * a stored edition, that is every stored edition, including those of the adjacent month.
 */
export function listArchiveEditions(
  month: IsoMonth,
  { monthEditions, storedEditions, hasRequestFailed }: Sources,
): EditionSummary[] {
  const storedInMonth = storedEditions.filter(({ id }) => getMonth(id) === month)
  if (!monthEditions) {
    return hasRequestFailed && storedInMonth.length > 0 ? storedEditions : storedInMonth
  }
  const newestListedId = monthEditions[0]?.id ?? ''
  return [...storedInMonth.filter(({ id }) => id > newestListedId), ...monthEditions]
}
