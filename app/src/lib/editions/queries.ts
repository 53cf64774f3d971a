import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { hasErrorCode } from '@/api/ApiError'
import type { Edition, EditionSummary } from '@/api/types'
import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { setPersistedQueryData } from '@/lib/storage/setPersistedQueryData'
import type { IsoDate } from '@/lib/time/ist'

export const EDITION_KEY_PREFIX = 'edition'

const LATEST_CHECK_TIME_KEY = ['latestEditionCheckTime']

export function isEditionNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'EDITION_NOT_FOUND')
}

export function defineEditionQuery({ api }: Runtime, date: IsoDate): QueryDefinition<Edition> {
  return {
    queryKey: [EDITION_KEY_PREFIX, date],
    queryFn: async () => (await api.get<Edition>(`/editions/${encodeURIComponent(date)}`)).data,
    meta: { isPersisted: true },
  }
}

/** Stores the latest edition under its own date, so that each edition is cached once. */
export function defineLatestEditionIdQuery(runtime: Runtime): QueryDefinition<IsoDate> {
  const { api, queryClient, services } = runtime
  return {
    queryKey: ['latestEditionId'],
    async queryFn() {
      const { data: edition } = await api.get<Edition>('/editions/latest')
      setPersistedQueryData(queryClient, defineEditionQuery(runtime, edition.id).queryKey, edition)
      queryClient.setQueryData(LATEST_CHECK_TIME_KEY, services.clock.getNow())
      return edition.id
    },
    meta: { isPersisted: true },
  }
}

/** The latest seven editions, newest first: the ones that the phone keeps. */
export function defineRecentEditionsQuery({ api }: Runtime): QueryDefinition<EditionSummary[]> {
  return {
    queryKey: ['recentEditions'],
    queryFn: async () => (await api.get<EditionSummary[]>('/editions')).data,
    meta: { isPersisted: true },
  }
}

/** The editions of `month` (YYYY-MM), newest first. */
export function defineMonthEditionsQuery(
  { api }: Runtime,
  month: string,
): QueryDefinition<EditionSummary[]> {
  return {
    queryKey: ['monthEditions', month],
    queryFn: async () => (await api.get<EditionSummary[]>('/editions', { params: { month } })).data,
  }
}

export function useEditionQuery(date: IsoDate): UseQueryResult<Edition> {
  return useQuery(defineEditionQuery(useRuntime(), date))
}

/** When the server last named its latest edition; undefined until it has since launch. */
export function useLatestCheckTime(): number | undefined {
  return useQuery<number>({ queryKey: LATEST_CHECK_TIME_KEY, queryFn: skipToken }).data
}
