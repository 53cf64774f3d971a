import { usePreferencesStore } from '@/lib/preferences/preferencesStore'

import { releaseSession, usePlaybackStore, usePlayerStore } from './playerStore'
import {
  buildTimeline,
  isAtEnd,
  skipHiddenChapters,
  type Timeline,
  toAudibleSec,
  toPositionSec,
} from './timeline'

export const SKIP_BACK_SEC = 15
export const SKIP_FORWARD_SEC = 30

/** In audio time, because JavaScript timers stop while an Android phone is locked. */
const SAVE_INTERVAL_SEC = 5

function getTimeline(): Timeline | null {
  const { episode } = usePlayerStore.getState()
  return episode && buildTimeline(episode, usePreferencesStore.getState().hiddenSections)
}

export function isEpisodeFinished(): boolean {
  const timeline = getTimeline()
  return timeline !== null && isAtEnd(timeline, usePlaybackStore.getState().positionSec)
}

export function savePosition(): void {
  usePlayerStore.setState({ savedPositionSec: usePlaybackStore.getState().positionSec })
}

/** Reaching the end of the last visible chapter finishes the episode. */
export function seekToPosition(positionSec: number): void {
  usePlaybackStore.setState({ positionSec })
  savePosition()
  if (isEpisodeFinished()) {
    releaseSession()
    usePlayerStore.setState({ isMiniPlayerVisible: false })
  } else {
    usePlaybackStore.getState().session?.seekTo(positionSec)
  }
}

export function seekToAudibleSec(audibleSec: number): void {
  const timeline = getTimeline()
  if (timeline) seekToPosition(toPositionSec(timeline, audibleSec))
}

export function finishEpisode(): void {
  seekToAudibleSec(Infinity)
}

function seekByAudibleSec(offsetSec: number): void {
  const timeline = getTimeline()
  if (!timeline) return
  seekToAudibleSec(toAudibleSec(timeline, usePlaybackStore.getState().positionSec) + offsetSec)
}

export function skipBack(): void {
  seekByAudibleSec(-SKIP_BACK_SEC)
}

export function skipForward(): void {
  seekByAudibleSec(SKIP_FORWARD_SEC)
}

/** Records the position that playback has reached, and moves it out of any hidden chapter. */
export function updatePosition(positionSec: number): void {
  const timeline = getTimeline()
  if (!timeline) return
  const targetSec = skipHiddenChapters(
    timeline,
    positionSec,
    usePlaybackStore.getState().positionSec,
  )
  if (targetSec !== positionSec || isAtEnd(timeline, targetSec)) {
    seekToPosition(targetSec)
    return
  }
  usePlaybackStore.setState({ positionSec })
  const unsavedSec = Math.abs(positionSec - usePlayerStore.getState().savedPositionSec)
  if (unsavedSec >= SAVE_INTERVAL_SEC) savePosition()
}
