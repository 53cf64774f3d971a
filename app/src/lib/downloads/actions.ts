import { randomUUID } from 'expo-crypto'

import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'
import type { IsoDate } from '@/lib/time/ist'
import { showToast } from '@/lib/toast/toastStore'

import {
  addDownloadRecord,
  markEditionHandled,
  removeDownloadRecords,
  useDownloadsStore,
} from './downloadsStore'
import { deleteUnreferencedFiles, fetchEpisodeFile } from './files'
import {
  addTransfer,
  findRunningTransfer,
  removeTransfers,
  type Transfer,
  updateTransfer,
  useTransfersStore,
} from './transfersStore'

/** The edition's earlier download stays playable until this one is complete. */
export async function downloadEpisode(
  runtime: Runtime,
  episode: Episode,
  trigger: Transfer['trigger'],
): Promise<void> {
  if (findRunningTransfer(episode.editionId)) return
  const id = randomUUID()
  const abortController = new AbortController()
  const transfer: Transfer = {
    id,
    episode,
    trigger,
    status: 'running',
    percent: 0,
    abortController,
  }
  addTransfer(transfer)
  try {
    await fetchEpisodeFile(runtime, transfer)
    if (abortController.signal.aborted) return
    addDownloadRecord({ episode, savedAt: runtime.services.clock.getNow() })
    removeTransfers((other) => other.id === id)
  } catch {
    if (abortController.signal.aborted) return
    updateTransfer(id, { status: 'failed' })
    if (trigger === 'manual') showToast(strings.player.downloads.failedToast)
  } finally {
    await deleteUnreferencedFiles(runtime)
  }
}

/** Also cancels the edition's transfer. */
export async function deleteDownload(runtime: Runtime, editionId: IsoDate): Promise<void> {
  markEditionHandled(editionId)
  removeTransfers(({ episode }) => episode.editionId === editionId)
  removeDownloadRecords(({ episode }) => episode.editionId === editionId)
  await deleteUnreferencedFiles(runtime)
}

export async function deleteAllDownloads(runtime: Runtime): Promise<void> {
  const { downloads } = useDownloadsStore.getState()
  const { transfers } = useTransfersStore.getState()
  await Promise.all(
    [...downloads, ...transfers].map(({ episode }) => deleteDownload(runtime, episode.editionId)),
  )
}
