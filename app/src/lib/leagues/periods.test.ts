import { formatPeriod } from './periods'

test.each([
  ['day', '2027-01-08', 'Today'],
  ['day', '2027-01-07', 'Today'],
  ['day', '2027-01-09', 'Fri 8 Jan'],
  ['week', '2027-01-10', 'This week'],
  ['week', '2027-01-11', 'Week of 4 Jan'],
])('the %s of a ranking from 8 January is labelled on %s as %j', (period, today, expected) => {
  expect(formatPeriod(period, '2027-01-08', today)).toBe(expected)
})
