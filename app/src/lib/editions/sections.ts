import type { Edition, Section, SectionId, Story } from '@/api/types'

/** In reading order. */
export const SECTION_IDS: SectionId[] = ['ai_tech', 'product_business', 'stock_market']

export function listVisibleSections(edition: Edition, hiddenSections: SectionId[]): Section[] {
  return edition.sections.filter((section) => !hiddenSections.includes(section.id))
}

export function listStories(sections: Section[]): Story[] {
  return sections.flatMap((section) => section.stories)
}

export function findStory(edition: Edition, storyId: string): Story | undefined {
  return listStories(edition.sections).find((story) => story.id === storyId)
}

/** Returns the first visible story after `storyId`, which may itself be in a hidden section. */
export function findNextStory(
  edition: Edition,
  storyId: string,
  hiddenSections: SectionId[],
): Story | undefined {
  const stories = listStories(edition.sections)
  const nextIndex = stories.findIndex((story) => story.id === storyId) + 1
  return stories.slice(nextIndex).find((story) => !hiddenSections.includes(story.sectionId))
}
