import { noop } from '@tanstack/react-query'

import { defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import { refetchQuery } from '@/lib/network/refetchQuery'
import type { Feature, Runtime } from '@/lib/runtime/types'

import { defineVoicesWeekQuery, evictOlderWeeks } from './weekQueries'

async function syncRecentWeeks(runtime: Runtime): Promise<void> {
  const { queryClient } = runtime
  // Waits for the request that draws Today, so as not to compete with it on a slow connection.
  await queryClient.query(defineLatestEditionIdQuery(runtime)).catch(noop)
  const latestWeekQuery = defineVoicesWeekQuery(runtime, null)
  const latestWeek = await refetchQuery(queryClient, latestWeekQuery).catch(noop)
  if (!latestWeek?.previousWeek) return
  await queryClient.query(defineVoicesWeekQuery(runtime, latestWeek.previousWeek)).catch(noop)
  evictOlderWeeks(queryClient)
}

export const voicesFeature: Feature = {
  start(runtime) {
    void syncRecentWeeks(runtime)
    return onForegroundOrReconnect(() => void syncRecentWeeks(runtime))
  },
}
