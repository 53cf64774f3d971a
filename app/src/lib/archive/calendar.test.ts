import { addMonths, formatDayLabel, listCalendarWeeks } from './calendar'

test('pads the first row up to the weekday of the 1st, counting from Monday', () => {
  const expected = [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']

  expect(listCalendarWeeks('2027-01')[0]).toEqual(expected)
})

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2026-11', 6],
])('%s has %i rows', (month, rowCount) => {
  expect(listCalendarWeeks(month)).toHaveLength(rowCount)
})

test('includes the leap day', () => {
  const expected = ['2028-02-28', '2028-02-29', null, null, null, null, null]

  expect(listCalendarWeeks('2028-02').at(-1)).toEqual(expected)
})

test('adds months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12')
})

test.each([
  [false, false, 'Friday, 8 January 2027'],
  [true, false, 'Friday, 8 January 2027, today'],
  [true, true, 'Friday, 8 January 2027, today, no brief'],
])(
  'labels a day with isToday=%s and isEditionMissing=%s',
  (isToday, isEditionMissing, expected) => {
    expect(formatDayLabel('2027-01-08', { isToday, isEditionMissing })).toBe(expected)
  },
)
