import AsyncStorage from '@react-native-async-storage/async-storage'

import { addToDate } from '@/lib/time/ist'
import { TODAY } from '@test/factories/editions'

import { findCurrentCardId, setCurrentCardId, usePositionStore } from './positionStore'

beforeEach(() => usePositionStore.reset())

test('an unchanged position is not written to storage again', () => {
  setCurrentCardId(TODAY, 'markets')
  AsyncStorage.setItem.mockClear()

  setCurrentCardId(TODAY, 'markets')

  expect(AsyncStorage.setItem).not.toHaveBeenCalled()
})

test.each([
  [29, 'markets'],
  [30, undefined],
])('after %d other editions the position is %s', (editionCount, expected) => {
  setCurrentCardId(TODAY, 'markets')

  for (let offset = 1; offset <= editionCount; offset += 1) {
    setCurrentCardId(addToDate(TODAY, -offset, 'day'), 'end')
  }

  expect(findCurrentCardId(TODAY)).toBe(expected)
})
