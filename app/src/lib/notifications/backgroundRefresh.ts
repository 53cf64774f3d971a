import { isAccountActive } from '@/lib/account/accountStore'
import { syncRecentEditions } from '@/lib/editions/offlineSync'
import { defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { restoreLocalData } from '@/lib/runtime/lifecycle'
import type { Runtime } from '@/lib/runtime/types'
import { getIstDate } from '@/lib/time/ist'

import { syncNotifications } from './sync'

/** Puts today's headline in a local reminder. It runs with or without the UI, on one runtime. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  const { queryClient, queryStorage, services } = runtime
  await restoreLocalData(runtime)
  if (!isAccountActive()) return

  const latestQuery = defineLatestEditionIdQuery(runtime)
  if (queryClient.getQueryData(latestQuery.queryKey) === getIstDate(services.clock.getNow())) {
    return syncNotifications(runtime)
  }
  try {
    // React Query pauses a retry until the app is in the foreground.
    await queryClient.cancelQueries({ queryKey: latestQuery.queryKey, fetchStatus: 'paused' })
    await queryClient.query({ ...latestQuery, staleTime: 0, retry: false })
  } finally {
    await syncNotifications(runtime)
  }
  // This also drops the oldest edition, so storage stays bounded while the app is never opened.
  await syncRecentEditions(runtime)
  await queryStorage.save()
}
