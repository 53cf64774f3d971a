import type { Standing } from './standings'

/** An item of the ranking list. `isFirst` and `isLast` mark the ends of each card. */
export type RankingItem = {
  key: string
  /** Null for the toggle that heads the members who have not played. */
  standing: Standing | null
  isFirst: boolean
  isLast: boolean
}

function buildCardItems(standings: (Standing | null)[]): RankingItem[] {
  return standings.map((standing, index) => ({
    key: standing?.userId ?? 'toggle',
    standing,
    isFirst: index === 0,
    isLast: index === standings.length - 1,
  }))
}

export function buildRankingItems(
  played: Standing[],
  unplayed: Standing[],
  isExpanded: boolean,
): RankingItem[] {
  if (unplayed.length === 0) return buildCardItems(played)
  return [...buildCardItems(played), ...buildCardItems(isExpanded ? [null, ...unplayed] : [null])]
}
