import { formatZonedTime, parseClockTime, serialiseClockTime } from './reminderTime'

const CASES = [
  ['00:00', '12:00\u00a0am\u00a0IST'],
  ['07:30', '7:30\u00a0am\u00a0IST'],
  ['12:15', '12:15\u00a0pm\u00a0IST'],
  ['23:45', '11:45\u00a0pm\u00a0IST'],
]

test.each(CASES)('formats %s as %s', (time, expectedText) => {
  expect(formatZonedTime(time)).toBe(expectedText)
})

test.each(CASES)('converts %s to the 12-hour clock and back', (time) => {
  expect(serialiseClockTime(parseClockTime(time))).toBe(time)
})
