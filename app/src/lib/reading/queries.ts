import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Edition } from '@/api/types'
import { defineEditionQuery, defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { findCachedEpisode } from '@/lib/episodes/episode'
import { useRuntime } from '@/lib/runtime/useRuntime'
import type { IsoDate } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'

const POLL_INTERVAL_MS = 60_000

/** Polls while the app is in the foreground and today's edition or its audio is missing. */
export function usePolledLatestIdQuery(): UseQueryResult<IsoDate> {
  const runtime = useRuntime()
  const today = useToday()
  return useQuery({
    ...defineLatestEditionIdQuery(runtime),
    refetchInterval({ state: { data: latestId } }) {
      const isPublished = latestId !== undefined && latestId >= today
      return isPublished && findCachedEpisode(runtime, latestId) ? false : POLL_INTERVAL_MS
    },
  })
}

/** Fetches only a missing edition. The latest-id query and the offline sync keep it current. */
export function useStoredEditionQuery(date: IsoDate | undefined): UseQueryResult<Edition> {
  return useQuery({
    ...defineEditionQuery(useRuntime(), date ?? ''),
    enabled: date !== undefined,
    staleTime: 'static',
  })
}
