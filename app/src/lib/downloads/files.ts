import type { Episode } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'

import { isEpisodeDownloaded, removeDownloadRecords, useDownloadsStore } from './downloadsStore'
import { type Transfer, updateTransfer, useTransfersStore } from './transfersStore'

function getFileName(episode: Episode): string {
  return `${episode.id}.mp3`
}

function getTemporaryFileName(transfer: Transfer): string {
  return `${transfer.id}.part`
}

/** The file gets its final name only after its byte count is verified. */
export async function fetchEpisodeFile({ services }: Runtime, transfer: Transfer): Promise<void> {
  const { episode, abortController } = transfer
  const temporaryFileName = getTemporaryFileName(transfer)
  const byteCount = await services.episodeFiles.downloadFile(episode.url, temporaryFileName, {
    signal: abortController.signal,
    onProgress(receivedByteCount) {
      const percent = Math.min(Math.floor((100 * receivedByteCount) / episode.byteCount), 100)
      updateTransfer(transfer.id, { percent })
    },
  })
  if (byteCount !== episode.byteCount) {
    throw new Error(`Episode ${episode.id} has ${byteCount} bytes, expected ${episode.byteCount}`)
  }
  await services.episodeFiles.renameFile(temporaryFileName, getFileName(episode))
}

/** Also removes the record of a download whose file is missing. */
export async function findEpisodeFileUri(
  { services }: Runtime,
  episode: Episode,
): Promise<string | null> {
  if (!isEpisodeDownloaded(episode)) return null
  const uri = await services.episodeFiles.findFileUri(getFileName(episode))
  if (uri === null) removeDownloadRecords((download) => download.episode.id === episode.id)
  return uri
}

/** Deletes every file that no download or running transfer owns. The next call retries a failure. */
export async function deleteUnreferencedFiles({ services }: Runtime): Promise<void> {
  const fileNames = await services.episodeFiles.listFileNames()
  const { downloads } = useDownloadsStore.getState()
  const transfers = useTransfersStore
    .getState()
    .transfers.filter(({ status }) => status === 'running')
  const referencedNames = [
    ...[...downloads, ...transfers].map(({ episode }) => getFileName(episode)),
    ...transfers.map(getTemporaryFileName),
  ]
  await Promise.allSettled(
    fileNames
      .filter((name) => !referencedNames.includes(name))
      .map((name) => services.episodeFiles.deleteFile(name)),
  )
}
