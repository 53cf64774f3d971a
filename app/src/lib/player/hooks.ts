import type { SectionId } from '@/api/types'
import { useHasDownload } from '@/lib/downloads/downloadsStore'
import type { Episode, EpisodeStory } from '@/lib/episodes/episode'
import { useIsOnline } from '@/lib/network/connectivity'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'

import { usePlaybackStore } from './playerStore'
import { buildTimeline, findLastStarted, isAtEnd, type Timeline, toAudibleSec } from './timeline'

export function useTimeline(episode: Episode): Timeline {
  const hiddenSections = usePreferencesStore((state) => state.hiddenSections)
  return buildTimeline(episode, hiddenSections)
}

/** Whole audible seconds. The caller re-renders once for each. */
export function useElapsedSec(timeline: Timeline): number {
  return usePlaybackStore((state) => Math.floor(toAudibleSec(timeline, state.positionSec)))
}

export function useIsFinished(timeline: Timeline): boolean {
  return usePlaybackStore((state) => isAtEnd(timeline, state.positionSec))
}

/** Undefined during the greeting and after the end. */
export function useCurrentSectionId(timeline: Timeline): SectionId | undefined {
  return usePlaybackStore(({ positionSec }) =>
    isAtEnd(timeline, positionSec)
      ? undefined
      : findLastStarted(timeline.chapters, positionSec)?.sectionId,
  )
}

export function useCurrentStory(
  episode: Episode,
  sectionId: SectionId | undefined,
): EpisodeStory | undefined {
  const stories = episode.stories.filter((story) => story.sectionId === sectionId)
  const startedStory = usePlaybackStore((state) => findLastStarted(stories, state.positionSec))
  // Stock Market opens with closes and movers. Other chapters reach a story after one sentence.
  return startedStory ?? (sectionId === 'stock_market' ? undefined : stories[0])
}

export function useIsUnavailableOffline(episode: Episode): boolean {
  const isOnline = useIsOnline()
  const hasDownload = useHasDownload(episode.editionId)
  return !isOnline && !hasDownload
}

/** Why the current episode cannot play. A stream that has buffered keeps playing offline. */
export function usePlaybackProblem(episode: Episode): 'offline' | 'failed' | null {
  const isUnavailableOffline = useIsUnavailableOffline(episode)
  return usePlaybackStore(({ session, status }) => {
    if (isUnavailableOffline && (!session || status === 'buffering')) return 'offline'
    return status === 'failed' ? 'failed' : null
  })
}
