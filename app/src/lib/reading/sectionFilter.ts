import type { Section, SectionId } from '@/api/types'

import { listSectionCards } from './cards'

export type SectionFilter = SectionId | 'all'

type FilterResult = {
  /** 'all' when the requested section is not visible. */
  appliedFilter: SectionFilter
  sections: Section[]
  /** The section that the list offers instead of the end card. */
  nextSection: Section | undefined
  cardIds: string[]
}

export function filterSections(visibleSections: Section[], filter: SectionFilter): FilterResult {
  const selectedSection = visibleSections.find((section) => section.id === filter)
  const sections = selectedSection ? [selectedSection] : visibleSections
  const nextSection =
    selectedSection && visibleSections[visibleSections.indexOf(selectedSection) + 1]
  const cardIds = sections.flatMap(listSectionCards).map((card) => card.id)
  return {
    appliedFilter: selectedSection?.id ?? 'all',
    sections,
    nextSection,
    cardIds: nextSection ? cardIds : [...cardIds, 'end'],
  }
}
