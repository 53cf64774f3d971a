/** Brings later corrections to saved stories. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Edition } from '@/api/types'
import {
  defineEditionQuery,
  defineMonthEditionsQuery,
  EDITION_KEY_PREFIX,
} from '@/lib/editions/queries'
import { refetchQuery } from '@/lib/network/refetchQuery'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { formatDate, type IsoDate } from '@/lib/time/ist'
import type { Unsubscribe } from '@/services/types'

import { updateSavedStories, useSavedStore } from './savedStore'

/** Updates saved stories from every edition that arrives, whichever screen asked for it. */
export function trackEditionUpdates({ queryClient }: Runtime): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return
    if (event.query.queryKey[0] === EDITION_KEY_PREFIX)
      updateSavedStories(event.action.data as Edition)
  })
}

/** Month summaries name the few corrected editions, so the others are never downloaded. */
async function fetchCorrectedEditions(runtime: Runtime): Promise<IsoDate[]> {
  const { queryClient } = runtime
  const savedIds = useSavedStore.getState().entries.map(({ story }) => story.editionId)
  const months = [...new Set(savedIds.map((id) => formatDate(id, 'YYYY-MM')))]
  const summaries = await Promise.all(
    months.map((month) => refetchQuery(queryClient, defineMonthEditionsQuery(runtime, month))),
  )
  const correctedIds = summaries
    .flat()
    .filter(({ id, status }) => status === 'corrected' && savedIds.includes(id))
    .map(({ id }) => id)
  await Promise.all(
    correctedIds.map((id) => refetchQuery(queryClient, defineEditionQuery(runtime, id))),
  )
  return correctedIds
}

export function useSavedCorrectionsQuery(): UseQueryResult<IsoDate[]> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ['savedCorrections'],
    queryFn: () => fetchCorrectedEditions(runtime),
    // Each request inside has its own retry.
    retry: false,
  })
}
