import { computeScrollProgress } from './scrollProgress'

test.each([
  ['the middle', 3_000, 1_100, 0.5],
  ['the end', 3_000, 2_200, 1],
  ['an overscroll above the top', 3_000, -40, 0],
  ['an overscroll below the end', 3_000, 2_300, 1],
  ['content that fits the viewport', 800, 0, 1],
])('computes the progress for %s', (_name, contentHeight, offset, expected) => {
  const event = {
    contentSize: { height: contentHeight },
    contentOffset: { y: offset },
    layoutMeasurement: { height: 800 },
  }

  expect(computeScrollProgress(event)).toBe(expected)
})
