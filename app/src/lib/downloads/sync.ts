import type { QueryCacheNotifyEvent } from '@tanstack/react-query'

import { defineLatestEditionIdQuery, EDITION_KEY_PREFIX } from '@/lib/editions/queries'
import { type Episode, findCachedEpisode } from '@/lib/episodes/episode'
import { onForeground } from '@/lib/network/connectivity'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Runtime } from '@/lib/runtime/types'
import type { IsoDate } from '@/lib/time/ist'
import type { Unsubscribe } from '@/services/types'

import { downloadEpisode } from './actions'
import {
  getDaysLeft,
  isEpisodeDownloaded,
  removeDownloadRecords,
  useDownloadsStore,
} from './downloadsStore'
import { deleteUnreferencedFiles } from './files'
import { removeTransfers } from './transfersStore'

/** The latest episode, and the new rendering of each download that a correction changed. */
function listEpisodesToDownload(runtime: Runtime): Episode[] {
  const { downloads, lastHandledEditionId } = useDownloadsStore.getState()
  const editionIds = downloads.map(({ episode }) => episode.editionId)
  const latestId = runtime.queryClient.getQueryData<IsoDate>(
    defineLatestEditionIdQuery(runtime).queryKey,
  )
  if (latestId !== undefined && latestId > lastHandledEditionId) editionIds.push(latestId)
  return editionIds
    .flatMap((editionId) => findCachedEpisode(runtime, editionId) ?? [])
    .filter((episode) => !isEpisodeDownloaded(episode))
}

/** Deletes expired and stray files, and then, on Wi-Fi only, downloads what is due. */
export async function syncDownloads(runtime: Runtime): Promise<void> {
  const { clock, network } = runtime.services
  removeDownloadRecords((download) => getDaysLeft(download, clock.getNow()) <= 0)
  await deleteUnreferencedFiles(runtime)

  const { isWifi } = await network.getState()
  if (!isWifi) {
    removeTransfers(({ trigger, status }) => trigger === 'automatic' && status === 'running')
    return
  }
  await Promise.all(
    listEpisodesToDownload(runtime).map((episode) =>
      downloadEpisode(runtime, episode, 'automatic'),
    ),
  )
}

function isEditionUpdate(runtime: Runtime, event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || event.action.type !== 'success') return false
  const [prefix] = event.query.queryKey
  return prefix === EDITION_KEY_PREFIX || prefix === defineLatestEditionIdQuery(runtime).queryKey[0]
}

export function startDownloadSync(runtime: Runtime): Unsubscribe {
  const runSync = (): void => void syncDownloads(runtime)
  runSync()
  return combineUnsubscribes([
    onForeground(runSync),
    runtime.services.network.onChange(runSync),
    runtime.queryClient.getQueryCache().subscribe((event) => {
      if (isEditionUpdate(runtime, event)) runSync()
    }),
  ])
}
