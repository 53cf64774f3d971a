import { type QueryState, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'

import { hasErrorCode } from '@/api/ApiError'
import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { getIstDate, type IsoDate } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'

import { evictFromList, evictUnlistedRankings, getRankingKey, LEAGUE_LIST_KEY } from './cache'
import type { LeagueList, LeagueSummary, Ranking } from './types'

const OUTDATED_POLL_INTERVAL_MS = 10_000

export function isLeagueNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'LEAGUE_NOT_FOUND')
}

function findRemovals(previousList: LeagueList, leagues: LeagueSummary[]): LeagueList['removals'] {
  return [...previousList.removals, ...previousList.leagues]
    .filter(({ id }) => !leagues.some((league) => league.id === id))
    .map(({ id, name }) => ({ id, name }))
}

export function defineLeagueListQuery(runtime: Runtime): QueryDefinition<LeagueList> {
  const { api, queryClient, services } = runtime
  return {
    queryKey: LEAGUE_LIST_KEY,
    async queryFn() {
      const asOf = services.clock.getNow()
      const { data: leagues } = await api.get<LeagueSummary[]>('/leagues')
      const previousList = queryClient.getQueryData<LeagueList>(LEAGUE_LIST_KEY)
      evictUnlistedRankings(queryClient, leagues)
      const removals = previousList ? findRemovals(previousList, leagues) : []
      return { asOf, date: getIstDate(asOf), leagues, removals }
    },
    staleTime: 0,
    meta: { isPersisted: true },
  }
}

/** The data is null for a non-member, which overwrites the stored ranking. */
export function defineRankingQuery(
  { api, queryClient }: Runtime,
  leagueId: string,
): QueryDefinition<Ranking | null> {
  return {
    queryKey: getRankingKey(leagueId),
    async queryFn() {
      try {
        return (await api.get<Ranking>(`/leagues/${leagueId}/ranking`)).data
      } catch (error) {
        if (!isLeagueNotFoundError(error)) throw error
        evictFromList(queryClient, leagueId)
        return null
      }
    },
    staleTime: 0,
    meta: { isPersisted: true },
  }
}

type DatedData = { date: IsoDate } | null

function isOutdated({ data, status }: QueryState<DatedData>, today: IsoDate): boolean {
  return Boolean(data && (data.date < today || status === 'error'))
}

/** Refetches when the screen regains focus, and polls after IST midnight or a failed refresh. */
function useStandingsQuery<Data extends DatedData>(
  definition: QueryDefinition<Data>,
): UseQueryResult<Data> {
  const today = useToday()
  return useQuery({
    ...definition,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => isOutdated(state, today) && OUTDATED_POLL_INTERVAL_MS,
  })
}

export function useLeagueListQuery(): UseQueryResult<LeagueList> {
  return useStandingsQuery(defineLeagueListQuery(useRuntime()))
}

export function useRankingQuery(leagueId: string): UseQueryResult<Ranking | null> {
  return useStandingsQuery(defineRankingQuery(useRuntime(), leagueId))
}
