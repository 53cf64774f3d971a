import { createEdition, TODAY } from '@test/factories/editions'

import { findCardIndex, listCards } from './cards'

const edition = createEdition()

test('listCards puts the market card before its stories and the end card last', () => {
  const ids = listCards(edition, ['ai_tech', 'product_business']).map((card) => card.id)

  expect(ids).toEqual(['markets', `${TODAY}-05`, `${TODAY}-06`, 'end'])
})

test.each([
  ['a visible card to itself', `${TODAY}-04`, ['ai_tech'], `${TODAY}-04`],
  ['a hidden card to the next visible one', `${TODAY}-03`, ['product_business'], 'markets'],
  ['a hidden last section to the end', 'markets', ['stock_market'], 'end'],
  ['an unknown id to the first card', 'unknown', ['ai_tech'], `${TODAY}-03`],
])('findCardIndex resolves %s', (_name, cardId, hiddenSections, expectedId) => {
  const cards = listCards(edition, hiddenSections)

  expect(cards[findCardIndex(edition, cards, cardId)].id).toBe(expectedId)
})
