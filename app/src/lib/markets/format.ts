import type { MarketClose } from '@/api/types'

import { MARKET_INDICES } from './summary'

const INDIAN_GROUP_PATTERN = /\B(?=(\d\d)*\d{3}$)/g
const WESTERN_GROUP_PATTERN = /\B(?=(\d{3})+$)/g
const PERCENT_DECIMAL_PLACES = 2

export type Direction = 'up' | 'down' | 'flat'

/** "1,02,412.60" for an Indian index and "102,412.60" for a US one, at the source's precision. */
export function formatClose({ index, close, decimalPlaces }: MarketClose): string {
  const pattern = MARKET_INDICES.IN.includes(index) ? INDIAN_GROUP_PATTERN : WESTERN_GROUP_PATTERN
  return close.toFixed(decimalPlaces).replace(/^\d+/, (digits) => digits.replace(pattern, ','))
}

/** Unsigned, because an arrow or a word gives the direction. */
export function formatPercent(changePct: number): string {
  return `${Math.abs(changePct).toFixed(PERCENT_DECIMAL_PLACES)}%`
}

/** A change that rounds to zero is flat, so "0.00%" never has an arrow. */
export function getDirection(changePct: number): Direction {
  if (formatPercent(changePct) === formatPercent(0)) return 'flat'
  return changePct > 0 ? 'up' : 'down'
}
