import { strings } from '@/i18n'
import { isEpisodeDownloaded } from '@/lib/downloads/downloadsStore'
import { findEpisodeFileUri } from '@/lib/downloads/files'
import type { Episode } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'
import { formatLongDate } from '@/lib/time/format'
import type { AudioStatus } from '@/services/audioPlayer'

import { isPlaybackActive, releaseSession, usePlaybackStore, usePlayerStore } from './playerStore'
import { finishEpisode, savePosition, updatePosition } from './position'

function isAwaitingSession(episode: Episode): boolean {
  const { session, status } = usePlaybackStore.getState()
  return !session && status === 'buffering' && usePlayerStore.getState().episode?.id === episode.id
}

/** Plays `episode` from the current position: its downloaded file, or else its stream. */
export async function loadSession(runtime: Runtime, episode: Episode): Promise<void> {
  releaseSession()
  usePlaybackStore.setState({ status: 'buffering' })
  const fileUri = await findEpisodeFileUri(runtime, episode)
  if (!isAwaitingSession(episode)) return

  function handleStatusChange(status: AudioStatus): void {
    const isInterrupted =
      isPlaybackActive(usePlaybackStore.getState()) &&
      (status === 'failed' || status === 'buffering')
    // The download can complete, or be deleted, while the session runs.
    const hasSourceChanged = isEpisodeDownloaded(episode) !== (fileUri !== null)
    if (isInterrupted && hasSourceChanged) {
      void loadSession(runtime, episode)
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
