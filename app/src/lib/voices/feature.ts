import { noop } from '@tanstack/react-query'

import { defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import type { Feature, Runtime } from '@/lib/runtime/types'

import { defineVoicesWeekQuery } from './weekQueries'

async function prefetchLatestWeek(runtime: Runtime): Promise<void> {
  const { queryClient } = runtime
  // Waits for the request that draws Today, so as not to compete with it on a slow connection.
  await queryClient.query(defineLatestEditionIdQuery(runtime)).catch(noop)
  await queryClient.query({ ...defineVoicesWeekQuery(runtime, null), staleTime: 0 }).catch(noop)
}

export const voicesFeature: Feature = {
  start(runtime) {
    void prefetchLatestWeek(runtime)
    return onForegroundOrReconnect(() => void prefetchLatestWeek(runtime))
  },
}
