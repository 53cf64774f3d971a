import { computeSnapIndex, dampOverscroll } from './swipe'

test.each([
  ['a long drag advances', { distance: 0.4 }, 3],
  ['a long drag backwards goes back', { distance: -0.4 }, 1],
  ['a short slow drag returns', { distance: 0.2 }, 2],
  ['a short flick advances', { distance: 0.1, velocity: 2 }, 3],
  ['a drag flicked back returns', { distance: 0.4, velocity: -6 }, 2],
  ['a fast flick moves only one card', { distance: 0.9, velocity: 20 }, 3],
  ['a drag before the first card stays', { startIndex: 0, distance: -0.9 }, 0],
  ['a drag past the last card stays', { startIndex: 5, distance: 0.9 }, 5],
])('computeSnapIndex: %s', (_name, release, expected) => {
  expect(computeSnapIndex({ startIndex: 2, lastIndex: 5, velocity: 0, ...release })).toBe(expected)
})

test.each([
  [2.5, 2.5],
  [-1, -0.25],
  [6, 5.25],
])('dampOverscroll maps %d to %d', (position, expected) => {
  expect(dampOverscroll(position, 5)).toBe(expected)
})
