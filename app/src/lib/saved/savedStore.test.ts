import { createEdition, YESTERDAY } from '@test/factories/editions'
import { createSavedStory } from '@test/factories/reading'

import { MAX_SAVED_COUNT, toggleSavedStory, updateSavedStories, useSavedStore } from './savedStore'

beforeEach(() => useSavedStore.reset())

test('toggleSavedStory puts the newest entry first', () => {
  toggleSavedStory(createSavedStory())
  toggleSavedStory(createSavedStory(YESTERDAY))

  expect(useSavedStore.getState().entries).toEqual([
    createSavedStory(YESTERDAY),
    createSavedStory(),
  ])
})

test('toggleSavedStory refuses at the limit and drops nothing', () => {
  const entries = Array(MAX_SAVED_COUNT).fill(createSavedStory(YESTERDAY))
  useSavedStore.setState({ entries })

  expect(toggleSavedStory(createSavedStory())).toBe('full')
  expect(useSavedStore.getState().entries).toBe(entries)
})

test('updateSavedStories leaves the state alone when no story changed', () => {
  toggleSavedStory(createSavedStory())
  const previousState = useSavedStore.getState()

  updateSavedStories(createEdition())

  expect(useSavedStore.getState()).toBe(previousState)
})
