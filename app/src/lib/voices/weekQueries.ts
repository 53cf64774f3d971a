import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import type { IsoDate } from '@/lib/time/ist'

import type { VoicesWeek } from './types'

export const WEEK_KEY_PREFIX = 'voicesWeek'

/** The previous week is stored too, because its essays are a day old when a new week starts. */
function isStoredWeek(queryClient: QueryClient, weekOf: unknown): boolean {
  const latestWeek = queryClient.getQueryData<VoicesWeek>([WEEK_KEY_PREFIX, null])
  return weekOf === null || weekOf === latestWeek?.previousWeek
}

/** A week that is on screen stays until a later call. */
export function evictOlderWeeks(queryClient: QueryClient): void {
  queryClient.removeQueries({
    queryKey: [WEEK_KEY_PREFIX],
    type: 'inactive',
    predicate: ({ queryKey: [, weekOf] }) => !isStoredWeek(queryClient, weekOf),
  })
}

/** A null `weekOf` means the latest week that has pieces. */
export function defineVoicesWeekQuery(
  { api, queryClient }: Runtime,
  weekOf: IsoDate | null,
): QueryDefinition<VoicesWeek> {
  return {
    queryKey: [WEEK_KEY_PREFIX, weekOf],
    queryFn: async () => (await api.get<VoicesWeek>('/voices', { params: { week: weekOf } })).data,
    meta: { isPersisted: isStoredWeek(queryClient, weekOf) },
  }
}

/** Reads the stored week and sends no request. */
export function useLatestWeekOf(): IsoDate | undefined {
  return useQuery({ ...defineVoicesWeekQuery(useRuntime(), null), enabled: false }).data?.weekOf
}

/** Uses the stored week when `weekOf` names it, so that it is available offline. */
export function useVoicesWeekQuery(weekOf: IsoDate | null): UseQueryResult<VoicesWeek> {
  const isLatest = useLatestWeekOf() === weekOf
  return useQuery(defineVoicesWeekQuery(useRuntime(), isLatest ? null : weekOf))
}
