import { strings } from '@/i18n'
import { addToDate, formatDate, getWeekStart, type IsoDate } from '@/lib/time/ist'

import type { VoicesCategory, VoicesPiece, VoicesWeek } from './types'

/** In reading order. A week has at most one piece in each. */
export const LONG_READ_CATEGORIES: VoicesCategory[] = ['tech_ai', 'business', 'product', 'finance']

export function isWeekOver(weekOf: IsoDate, today: IsoDate): boolean {
  return weekOf < getWeekStart(today)
}

/** "4 to 10 January", "28 Dec to 3 Jan", or "16 to 22 Nov 2026" if it ends in another year. */
export function formatWeekRange(weekOf: IsoDate, today: IsoDate): string {
  const sunday = addToDate(weekOf, 6, 'day')
  const isInOneMonth = formatDate(weekOf, 'M') === formatDate(sunday, 'M')
  const isThisYear = formatDate(sunday, 'YYYY') === formatDate(today, 'YYYY')
  const thisYearTemplate = isInOneMonth ? 'D MMMM' : 'D MMM'
  return strings.voices.weekRange(
    formatDate(weekOf, isInOneMonth ? 'D' : 'D MMM'),
    formatDate(sunday, isThisYear ? thisYearTemplate : 'D MMM YYYY'),
  )
}

export function listEssays(week: VoicesWeek): VoicesPiece[] {
  return week.pieces.filter(({ category }) => category === 'weekend_essay')
}

/** Returns null when the week's essays need no explanation. */
export function getMissingEssaysStatus(
  week: VoicesWeek,
  today: IsoDate,
): keyof typeof strings.voices.missingEssays | null {
  const essayCount = listEssays(week).length
  if (isWeekOver(week.weekOf, today)) return essayCount === 0 ? 'skipped' : null
  if (essayCount === 0) return 'bothPending'
  return essayCount === 1 ? 'onePending' : null
}

export function findNextPiece(week: VoicesWeek, pieceId: string): VoicesPiece | undefined {
  return week.pieces[week.pieces.findIndex(({ id }) => id === pieceId) + 1]
}
