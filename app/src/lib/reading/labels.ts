import type { Story } from '@/api/types'
import { strings } from '@/i18n'
import { formatLongDate, formatShortDate } from '@/lib/time/format'
import { addToDate, formatDate, type IsoDate } from '@/lib/time/ist'

import type { ReaderCard } from './cards'

const WORDS_PER_MINUTE = 200

function isSameYear(date: IsoDate, otherDate: IsoDate): boolean {
  return formatDate(date, 'YYYY') === formatDate(otherDate, 'YYYY')
}

/** "Friday, 8 January", or "8 January 2026" in another year. */
export function formatEditionDate(date: IsoDate, today: IsoDate): string {
  return isSameYear(date, today) ? formatLongDate(date) : formatDate(date, 'D MMMM YYYY')
}

/** "Fri 8 Jan", or "8 Jan 2026" in another year. */
export function formatStoryDate(date: IsoDate, today: IsoDate): string {
  return isSameYear(date, today) ? formatShortDate(date) : formatDate(date, 'D MMM YYYY')
}

export function formatEditionTitle(date: IsoDate, today: IsoDate): string {
  if (date === today) return strings.reading.today.title
  if (date === addToDate(today, -1, 'day')) return strings.reading.edition.yesterdayTitle
  return strings.reading.edition.weekdayTitle(formatDate(date, 'dddd'))
}

/** "12 stories, 5 min read" */
export function formatEditionLength(visibleStories: Story[]): string {
  const { length, marketsOnly } = strings.reading.edition
  if (visibleStories.length === 0) return marketsOnly
  const words = visibleStories.flatMap(({ headline, summary, takeaway }) =>
    `${headline} ${summary} ${takeaway}`.split(/\s+/),
  )
  return length(visibleStories.length, Math.ceil(words.length / WORDS_PER_MINUTE))
}

/** "3 of 12". Only stories are numbered, so the total agrees with the list's story count. */
export function formatCardPosition(cards: ReaderCard[], index: number): string {
  const { markets, end, position } = strings.reading.swipe
  const card = cards[index]
  if (card?.kind !== 'story') return card?.kind === 'markets' ? markets : end
  const storyCards = cards.filter(({ kind }) => kind === 'story')
  return position(storyCards.indexOf(card) + 1, storyCards.length)
}
