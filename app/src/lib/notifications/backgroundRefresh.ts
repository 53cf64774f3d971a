import { isAccountActive } from '@/lib/account/accountStore'
import { syncDownloads } from '@/lib/downloads/sync'
import { syncRecentEditions } from '@/lib/editions/offlineSync'
import { defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { findCachedEpisode } from '@/lib/episodes/episode'
import { refetchQuery } from '@/lib/network/refetchQuery'
import { flushAttemptQueue } from '@/lib/quiz/queue'
import { restoreLocalData } from '@/lib/runtime/lifecycle'
import type { Runtime } from '@/lib/runtime/types'
import { getIstDate } from '@/lib/time/ist'

import { syncNotifications } from './sync'

async function fetchLatestEdition(runtime: Runtime): Promise<void> {
  const query = defineLatestEditionIdQuery(runtime)
  // A retry that was waiting when the app left the foreground stays paused until it returns.
  await runtime.queryClient.cancelQueries({ queryKey: query.queryKey, fetchStatus: 'paused' })
  await refetchQuery(runtime.queryClient, { ...query, retry: false })
}

/**
 * Sends queued quiz attempts, puts today's headline in a local reminder, then prepares the brief for
 * offline use. It runs with or without the UI, on the same runtime.
 */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  await restoreLocalData(runtime)
  if (!isAccountActive()) return

  // The system can end the task at any time, and only an attempt has a deadline.
  await flushAttemptQueue(runtime)

  // Audio is the last part of an edition to arrive.
  const isOutdated = !findCachedEpisode(runtime, getIstDate(runtime.services.clock.getNow()))
  try {
    if (isOutdated) await fetchLatestEdition(runtime)
  } finally {
    await syncNotifications(runtime)
  }
  // This also drops the oldest edition, so storage stays bounded while the app is never opened.
  if (isOutdated) await syncRecentEditions(runtime)
  await runtime.queryStorage.save()
  await syncDownloads(runtime)
}
