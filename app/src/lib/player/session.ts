import { onlineManager } from '@tanstack/react-query'

import { strings } from '@/i18n'
import { findDownload, isEpisodeDownloaded } from '@/lib/downloads/downloadsStore'
import { findEpisodeFileUri } from '@/lib/downloads/files'
import type { Episode } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'
import { formatLongDate } from '@/lib/time/format'
import type { AudioStatus } from '@/services/audioPlayer'

import { isPlaybackActive, releaseSession, usePlaybackStore, usePlayerStore } from './playerStore'
import { finishEpisode, savePosition, seekToPosition, updatePosition } from './position'
import { mapPosition } from './renderings'

/** Another rendering of the current edition continues at the same story. */
export function setEpisode(episode: Episode): void {
  const previousEpisode = usePlayerStore.getState().episode
  if (previousEpisode?.id === episode.id) return
  releaseSession()
  usePlayerStore.setState({ episode })
  const { positionSec } = usePlaybackStore.getState()
  seekToPosition(previousEpisode ? mapPosition(previousEpisode, positionSec, episode) : 0)
}

function isAwaitingSession(episode: Episode): boolean {
  const { session, status } = usePlaybackStore.getState()
  return !session && status === 'buffering' && usePlayerStore.getState().episode?.id === episode.id
}

/** Returns the episode to load when `status` interrupts a session that has another source. */
function findFallbackEpisode(
  episode: Episode,
  status: AudioStatus,
  isFileSource: boolean,
): Episode | undefined {
  if (status !== 'failed' && status !== 'buffering') return undefined
  // The download can complete, or be deleted, while the session runs.
  if (isEpisodeDownloaded(episode) !== isFileSource) return episode
  // A download from before a correction replaces a stream that cannot continue.
  const isStreamUnavailable = !isFileSource && (status === 'failed' || !onlineManager.isOnline())
  return isStreamUnavailable ? findDownload(episode.editionId)?.episode : undefined
}

/** Plays `episode` from the current position: its downloaded file, or else its stream. */
export async function loadSession(runtime: Runtime, episode: Episode): Promise<void> {
  releaseSession()
  usePlaybackStore.setState({ status: 'buffering' })
  const fileUri = await findEpisodeFileUri(runtime, episode)
  if (!isAwaitingSession(episode)) return

  function handleStatusChange(status: AudioStatus): void {
    const fallbackEpisode = findFallbackEpisode(episode, status, fileUri !== null)
    if (fallbackEpisode && isPlaybackActive(usePlaybackStore.getState())) {
      setEpisode(fallbackEpisode)
      void loadSession(runtime, fallbackEpisode)
      return
    }
    if (status === 'failed') releaseSession()
    usePlaybackStore.setState({ status })
    savePosition()
  }

  const session = runtime.services.audioPlayer.startSession({
    uri: fileUri ?? episode.url,
    metadata: {
      title: formatLongDate(episode.editionId),
      artist: strings.common.appName,
      artwork: episode.artworkUrl,
    },
    startSec: usePlaybackStore.getState().positionSec,
    rate: usePlayerStore.getState().rate,
    onStatusChange: handleStatusChange,
    onPositionChange: updatePosition,
    onEnd: finishEpisode,
  })
  usePlaybackStore.setState({ session })
}
