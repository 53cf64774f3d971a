import { computeSparklinePoints } from './sparkline'

const BOX = { width: 104, height: 24, inset: 2 }

test('scales values to the box with the highest at the top', () => {
  expect(computeSparklinePoints([10, 30, 20], BOX)).toEqual([
    { x: 2, y: 22 },
    { x: 52, y: 2 },
    { x: 102, y: 12 },
  ])
})

test('centres equal values', () => {
  expect(computeSparklinePoints([5, 5], BOX).map(({ y }) => y)).toEqual([12, 12])
})

test('returns no points for a single value', () => {
  expect(computeSparklinePoints([5], BOX)).toEqual([])
})
