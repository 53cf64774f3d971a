/** Keeps the cached list and the cached rankings consistent with each other. */
import type { QueryClient, QueryKey } from '@tanstack/react-query'

import type { League, LeagueList, Ranking } from './types'

const LEAGUES_KEY = ['leagues']
const RANKINGS_KEY = [...LEAGUES_KEY, 'ranking']

export const LEAGUE_LIST_KEY = [...LEAGUES_KEY, 'list']

export function getRankingKey(leagueId: string): QueryKey {
  return [...RANKINGS_KEY, leagueId]
}

function updateList(queryClient: QueryClient, update: (list: LeagueList) => LeagueList): void {
  queryClient.setQueryData<LeagueList>(LEAGUE_LIST_KEY, (list) => list && update(list))
}

/** Cancels first: invalidation alone reuses a first load in flight, which may predate a change. */
export function refreshLeagues(queryClient: QueryClient): void {
  void queryClient
    .cancelQueries({ queryKey: LEAGUES_KEY })
    .then(() => queryClient.invalidateQueries({ queryKey: LEAGUES_KEY }))
}

export function findCachedLeague(queryClient: QueryClient, leagueId: string): League | undefined {
  const list = queryClient.getQueryData<LeagueList>(LEAGUE_LIST_KEY)
  return list?.leagues.find(({ id }) => id === leagueId)
}

export function storeLeague(queryClient: QueryClient, league: League): void {
  updateList(queryClient, ({ leagues, removals, ...list }) => ({
    ...list,
    leagues: leagues.some(({ id }) => id === league.id)
      ? leagues.map((summary) => (summary.id === league.id ? { ...summary, ...league } : summary))
      : [...leagues, { ...league, rank: null, playedCount: 0, standings: [] }],
    removals: removals.filter(({ id }) => id !== league.id),
  }))

  const queryKey = getRankingKey(league.id)
  const isRejoining = queryClient.getQueryData(queryKey) === null
  if (isRejoining) queryClient.removeQueries({ queryKey })
  else queryClient.setQueryData<Ranking>(queryKey, (ranking) => ranking && { ...ranking, league })
}

export function evictMember(queryClient: QueryClient, leagueId: string, userId: string): void {
  queryClient.setQueryData<Ranking | null>(getRankingKey(leagueId), (ranking) => {
    if (!ranking) return undefined
    const entries = ranking.entries.filter((entry) => entry.userId !== userId)
    return { ...ranking, entries, league: { ...ranking.league, memberCount: entries.length } }
  })
}

/** Removes the league's summary, and its removal notice, from the list. */
export function evictFromList(queryClient: QueryClient, leagueId: string): void {
  updateList(queryClient, ({ leagues, removals, ...list }) => ({
    ...list,
    leagues: leagues.filter(({ id }) => id !== leagueId),
    removals: removals.filter(({ id }) => id !== leagueId),
  }))
}

/** A ranking that is on screen stays, because its own refetch reports the removal. */
export function evictUnlistedRankings(queryClient: QueryClient, leagues: League[]): void {
  queryClient.removeQueries({
    queryKey: RANKINGS_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !leagues.some(({ id }) => queryKey.includes(id)),
  })
}
