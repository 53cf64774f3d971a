import { replaceEqualDeep } from '@tanstack/react-query'

import type { Edition, Story } from '@/api/types'
import { findStory } from '@/lib/editions/sections'
import { createPersistedStore } from '@/lib/storage/createPersistedStore'

/** Keeps the store well under the 2 MB that Android reads from one AsyncStorage entry. */
export const MAX_SAVED_COUNT = 500

/** A full copy, which outlives its edition in storage. */
export type SavedStory = { story: Story; pageUrl: string }

/** Most recently saved first. */
export const useSavedStore = createPersistedStore<{ entries: SavedStory[] }>({
  name: 'savedStories',
  version: 1,
  initialState: { entries: [] },
})

export function useSavedStory(storyId: string): SavedStory | undefined {
  return useSavedStore(({ entries }) => entries.find(({ story }) => story.id === storyId))
}

export function toggleSavedStory(entry: SavedStory): 'added' | 'removed' | 'full' {
  const { entries } = useSavedStore.getState()
  const otherEntries = entries.filter(({ story }) => story.id !== entry.story.id)
  if (otherEntries.length < entries.length) {
    useSavedStore.setState({ entries: otherEntries })
    return 'removed'
  }
  if (entries.length >= MAX_SAVED_COUNT) return 'full'
  useSavedStore.setState({ entries: [entry, ...entries] })
  return 'added'
}

/** Replaces the copies of stories from `edition`, and writes to storage only if one changed. */
export function updateSavedStories(edition: Edition): void {
  const { entries } = useSavedStore.getState()
  const updatedEntries = replaceEqualDeep(
    entries,
    entries.map((entry) => {
      const story = findStory(edition, entry.story.id)
      return story ? { story, pageUrl: edition.pageUrl } : entry
    }),
  )
  if (updatedEntries !== entries) useSavedStore.setState({ entries: updatedEntries })
}
