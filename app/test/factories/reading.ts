import { addToDate } from '@/lib/time/ist'

import { createEdition, TODAY } from './editions'

/** Made at 8:42 am IST on TODAY. */
export function createCorrection(overrides = {}) {
  return {
    id: '1',
    storyId: null,
    note: 'The figure is ₹2,340 crore.',
    createdAt: `${TODAY}T03:12:00Z`,
    ...overrides,
  }
}

export function createEditionWithFirstStory(storyOverrides, editionId = TODAY) {
  const edition = createEdition(editionId)
  Object.assign(edition.sections[0].stories[0], storyOverrides)
  return edition
}

/** Newest first. */
export function createWeekOfEditions(newestId = TODAY) {
  return Array.from({ length: 7 }, (_, index) => createEdition(addToDate(newestId, -index, 'day')))
}

export function createSavedStory(editionId = TODAY) {
  const { sections, pageUrl } = createEdition(editionId)
  return { story: sections[0].stories[0], pageUrl }
}
