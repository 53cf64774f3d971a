/** A correction renders an edition's audio again, under a new episode id and with new offsets. */
import { onlineManager } from '@tanstack/react-query'

import { findDownload } from '@/lib/downloads/downloadsStore'
import { type Episode, findCachedEpisode, findEpisodeStory } from '@/lib/episodes/episode'
import type { Runtime } from '@/lib/runtime/types'

import { findLastStarted } from './timeline'

/** Returns the newest rendering of `episode` that can play now. */
export function selectRendering(runtime: Runtime, episode: Episode): Episode {
  const cachedEpisode = onlineManager.isOnline()
    ? findCachedEpisode(runtime, episode.editionId)
    : null
  return cachedEpisode ?? findDownload(episode.editionId)?.episode ?? episode
}

/** Returns where `target` starts the story at `positionSec` in `source`, or 0 if it lacks it. */
export function mapPosition(source: Episode, positionSec: number, target: Episode): number {
  const story = findLastStarted(source.stories, positionSec)
  return (story && findEpisodeStory(target, story.id)?.startSec) ?? 0
}
