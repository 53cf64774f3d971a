import type { AudioEpisode, Edition, Story } from '@/api/types'
import { defineEditionQuery } from '@/lib/editions/queries'
import { findStory } from '@/lib/editions/sections'
import type { Runtime } from '@/lib/runtime/types'
import type { IsoDate } from '@/lib/time/ist'

export type EpisodeStory = Pick<Story, 'id' | 'sectionId' | 'headline'> & { startSec: number }

/** All that the Player needs, so that an episode outlives its edition in the cache. */
export type Episode = Omit<AudioEpisode, 'storyOffsets'> & { stories: EpisodeStory[] }

export function extractEpisode(edition: Edition): Episode | null {
  if (!edition.audio) return null
  const { storyOffsets, ...audio } = edition.audio
  const stories = storyOffsets.flatMap(({ storyId, startSec }) => {
    const story = findStory(edition, storyId)
    if (!story) return []
    return { id: storyId, sectionId: story.sectionId, headline: story.headline, startSec }
  })
  return { ...audio, stories }
}

export function findCachedEpisode(runtime: Runtime, editionId: IsoDate): Episode | null {
  const { queryKey } = defineEditionQuery(runtime, editionId)
  const edition = runtime.queryClient.getQueryData<Edition>(queryKey)
  return edition ? extractEpisode(edition) : null
}

export function findEpisodeStory(episode: Episode, storyId: string): EpisodeStory | undefined {
  return episode.stories.find((story) => story.id === storyId)
}
