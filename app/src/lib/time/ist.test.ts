import { formatTimestamp } from './format'
import { getIstDate, getIstTimestamp, getWeekStart, isIsoDate } from './ist'

test.each([
  ['2026-12-31T18:29:59Z', '2026-12-31'],
  ['2026-12-31T18:30:00Z', '2027-01-01'],
])('the IST date at %s is %s', (instant, expected) => {
  expect(getIstDate(instant)).toBe(expected)
})

test('getIstTimestamp ignores a daylight saving change in the device zone', () => {
  expect(getIstTimestamp('2027-03-14', '02:30')).toBe(Date.parse('2027-03-14T02:30:00+05:30'))
})

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('the week of %s starts on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected)
})

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['latest', false],
])('isIsoDate(%s) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected)
})

test.each([
  ['2027-01-08', '8:42 am IST'],
  ['2027-01-09', '8 Jan, 8:42 am IST'],
])('a timestamp read on %s is "%s"', (impliedDate, expected) => {
  expect(formatTimestamp('2027-01-08T03:12:00Z', impliedDate)).toBe(expected)
})
