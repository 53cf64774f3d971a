import type { Episode } from '@/lib/episodes/episode'
import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'

export const RETENTION_DAYS = 14

const DAY_MS = 24 * 60 * 60 * 1_000

/** A complete, verified file. `savedAt` is in epoch milliseconds. */
export type Download = { episode: Episode; savedAt: number }

type DownloadsState = {
  /** At most one for each edition, newest edition first. */
  downloads: Download[]
  /** The newest edition ever downloaded or cancelled. Later ones download automatically. */
  lastHandledEditionId: IsoDate
}

export const useDownloadsStore = createPersistedStore<DownloadsState>({
  name: 'downloads',
  version: 1,
  initialState: { downloads: [], lastHandledEditionId: '' },
})

export function findDownload(
  editionId: IsoDate,
  state: DownloadsState = useDownloadsStore.getState(),
): Download | undefined {
  return state.downloads.find(({ episode }) => episode.editionId === editionId)
}

export function useHasDownload(editionId: IsoDate): boolean {
  return useDownloadsStore((state) => findDownload(editionId, state) !== undefined)
}

/** False when the edition's download is another rendering of its audio. */
export function isEpisodeDownloaded(episode: Episode): boolean {
  return findDownload(episode.editionId)?.episode.id === episode.id
}

export function getDaysLeft({ savedAt }: Download, now: number): number {
  return RETENTION_DAYS - Math.max(Math.floor((now - savedAt) / DAY_MS), 0)
}

export function markEditionHandled(editionId: IsoDate): void {
  if (editionId <= useDownloadsStore.getState().lastHandledEditionId) return
  useDownloadsStore.setState({ lastHandledEditionId: editionId })
}

/** Replaces the edition's earlier record. */
export function addDownloadRecord(download: Download): void {
  const { editionId } = download.episode
  useDownloadsStore.setState(({ downloads }) => ({
    downloads: [
      ...downloads.filter(({ episode }) => episode.editionId !== editionId),
      download,
    ].sort((first, second) => (first.episode.editionId < second.episode.editionId ? 1 : -1)),
  }))
  markEditionHandled(editionId)
}

export function removeDownloadRecords(shouldRemove: (download: Download) => boolean): void {
  const { downloads } = useDownloadsStore.getState()
  if (!downloads.some(shouldRemove)) return
  useDownloadsStore.setState({ downloads: downloads.filter((download) => !shouldRemove(download)) })
}
