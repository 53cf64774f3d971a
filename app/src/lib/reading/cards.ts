import type { Edition, Section, SectionId, Story } from '@/api/types'
import { listVisibleSections } from '@/lib/editions/sections'

type SectionCard =
  { kind: 'story'; id: string; story: Story } | { kind: 'markets'; id: 'markets'; section: Section }

export type ReaderCard = SectionCard | { kind: 'end'; id: 'end' }

export function listSectionCards(section: Section): SectionCard[] {
  const cards = section.stories.map((story): SectionCard => ({
    kind: 'story',
    id: story.id,
    story,
  }))
  if (section.id !== 'stock_market') return cards
  return [{ kind: 'markets', id: 'markets', section }, ...cards]
}

export function listCards(edition: Edition, hiddenSections: SectionId[]): ReaderCard[] {
  const sections = listVisibleSections(edition, hiddenSections)
  return [...sections.flatMap(listSectionCards), { kind: 'end', id: 'end' }]
}

/**
 * Returns the index of `cardId` in `visibleCards`. A hidden card resolves to the next visible one,
 * and an unknown id to the first.
 */
export function findCardIndex(
  edition: Edition,
  visibleCards: ReaderCard[],
  cardId: string | undefined,
): number {
  const allIds = listCards(edition, []).map((card) => card.id)
  const targetIndex = allIds.findIndex((id) => id === cardId)
  return visibleCards.findIndex((card) => allIds.indexOf(card.id) >= targetIndex)
}
