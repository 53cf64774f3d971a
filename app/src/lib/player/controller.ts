import { type Episode, findEpisodeStory } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'

import { releaseSession, usePlaybackStore, usePlayerStore } from './playerStore'
import { isEpisodeFinished, savePosition, seekToPosition } from './position'
import { selectRendering } from './renderings'
import { loadSession, setEpisode } from './session'

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2]

function startPlayback(runtime: Runtime, episode: Episode): void {
  usePlayerStore.setState({ isMiniPlayerVisible: true })
  const { session } = usePlaybackStore.getState()
  if (session) session.play()
  else void loadSession(runtime, episode)
}

/** Without `storyId`, resumes an unfinished current episode, and plays any other from its start. */
export function playEpisode(runtime: Runtime, requestedEpisode: Episode, storyId?: string): void {
  const episode = selectRendering(runtime, requestedEpisode)
  if (isEpisodeFinished()) seekToPosition(0)
  setEpisode(episode)
  if (storyId !== undefined) seekToPosition(findEpisodeStory(episode, storyId)?.startSec ?? 0)
  startPlayback(runtime, episode)
}

export function playChapter(runtime: Runtime, currentEpisode: Episode, startSec: number): void {
  seekToPosition(startSec)
  startPlayback(runtime, currentEpisode)
}

export function pausePlayback(): void {
  usePlaybackStore.getState().session?.pause()
  usePlaybackStore.setState({ status: 'paused' })
  savePosition()
}

export function setPlaybackRate(rate: number): void {
  usePlayerStore.setState({ rate })
  usePlaybackStore.getState().session?.setRate(rate)
}

/** Keeps the episode and its position, so that its listen card can resume it. */
export function dismissPlayer(): void {
  releaseSession()
  savePosition()
  usePlayerStore.setState({ isMiniPlayerVisible: false })
}
