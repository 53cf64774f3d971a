import { createStory, TODAY, YESTERDAY } from '@test/factories/editions'

import { formatEditionDate, formatEditionLength, formatEditionTitle } from './labels'

test.each([
  [TODAY, 'Today’s brief'],
  [YESTERDAY, 'Yesterday’s brief'],
  ['2027-01-06', 'Wednesday’s brief'],
])('formatEditionTitle names %s "%s"', (date, expected) => {
  expect(formatEditionTitle(date, TODAY)).toBe(expected)
})

test('formatEditionDate gives the year of a date in another year', () => {
  expect(formatEditionDate('2026-12-31', TODAY)).toBe('31 December 2026')
})

test('formatEditionLength rounds the reading time up', () => {
  const stories = [createStory(1, { summary: 'word '.repeat(400) }), createStory(2)]

  expect(formatEditionLength(stories)).toBe('2 stories, 3 min read')
})

test('formatEditionLength describes an edition with no visible story', () => {
  expect(formatEditionLength([])).toBe('Market closes and movers')
})
