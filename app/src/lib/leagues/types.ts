import type { Schemas } from '@/api/types'
import type { Instant, IsoDate } from '@/lib/time/ist'

export type League = Schemas['LeagueResponse']
export type LeagueSummary = Schemas['LeagueSummaryResponse']
export type Ranking = Schemas['RankingResponse']
export type RankingEntry = Schemas['RankingEntryResponse']

export type Period = 'day' | 'week'

export type LeagueList = {
  asOf: Instant
  /** The IST date that the summaries' standings are for. */
  date: IsoDate
  leagues: LeagueSummary[]
  /** Memberships that another user ended. Each stays until the reader dismisses its notice. */
  removals: Pick<League, 'id' | 'name'>[]
}
