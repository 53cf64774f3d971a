import { act, renderHook } from '@testing-library/react-native'

import { useListScroll } from './useListScroll'

jest.mock('expo-router', () => ({ useScrollToTop: jest.fn() }))

function listReportedCardIds({ offset, contentHeight, viewportHeight }) {
  const onScrollToCard = jest.fn()
  const { result } = renderHook(() =>
    useListScroll({ cardIds: ['first', 'end'], initialCardId: undefined, onScrollToCard }),
  )
  const nativeEvent = {
    contentOffset: { y: offset },
    contentSize: { height: contentHeight },
    layoutMeasurement: { height: viewportHeight },
  }
  act(() => result.current.handleScroll({ nativeEvent }))
  return onScrollToCard.mock.calls.flat()
}

test('scrolling to the bottom reports the last card', () => {
  const cardIds = listReportedCardIds({ offset: 1200, contentHeight: 2000, viewportHeight: 800 })

  expect(cardIds).toEqual(['end'])
})

test('a scroll event without a size reports no card', () => {
  expect(listReportedCardIds({ offset: 0, contentHeight: 0, viewportHeight: 0 })).toEqual([])
})
