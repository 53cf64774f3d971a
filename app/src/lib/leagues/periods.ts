import { strings } from '@/i18n'
import { formatShortDate } from '@/lib/time/format'
import { formatDate, getWeekStart, type IsoDate } from '@/lib/time/ist'

import type { Period } from './types'

/** A `rankingDate` after `today` is current too: the phone's clock is behind the server's. */
export function isCurrentPeriod(period: Period, rankingDate: IsoDate, today: IsoDate): boolean {
  return rankingDate >= (period === 'day' ? today : getWeekStart(today))
}

/** "Today" or "This week", unless a cached ranking is for an earlier one. */
export function formatPeriod(period: Period, rankingDate: IsoDate, today: IsoDate): string {
  const labels = strings.leagues.ranking
  const isCurrent = isCurrentPeriod(period, rankingDate, today)
  if (period === 'day') return isCurrent ? labels.today : formatShortDate(rankingDate)
  return isCurrent ? labels.thisWeek : labels.weekOf(formatDate(getWeekStart(rankingDate), 'D MMM'))
}
