import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Edition, EditionSummary } from '@/api/types'
import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import type { IsoDate } from '@/lib/time/ist'

export function defineEditionQuery({ api }: Runtime, date: IsoDate): QueryDefinition<Edition> {
  return {
    queryKey: ['edition', date],
    queryFn: async () => (await api.get<Edition>(`/editions/${encodeURIComponent(date)}`)).data,
    meta: { isPersisted: true },
  }
}

/** Stores the latest edition under its own date, so that each edition is cached once. */
export function defineLatestEditionIdQuery(runtime: Runtime): QueryDefinition<IsoDate> {
  return {
    queryKey: ['latestEditionId'],
    async queryFn() {
      const { data: edition } = await runtime.api.get<Edition>('/editions/latest')
      runtime.queryClient.setQueryData(defineEditionQuery(runtime, edition.id).queryKey, edition)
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

export function useEditionQuery(date: IsoDate): UseQueryResult<Edition> {
  return useQuery(defineEditionQuery(useRuntime(), date))
}

export function useLatestEditionIdQuery(): UseQueryResult<IsoDate> {
  return useQuery(defineLatestEditionIdQuery(useRuntime()))
}
