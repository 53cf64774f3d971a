import { TODAY } from '@test/factories/editions'
import { createVoicesWeek } from '@test/factories/voices'

import { findNextPiece, formatWeekRange, getMissingEssaysStatus } from './week'

const SUNDAY = '2027-01-10'
const NEXT_MONDAY = '2027-01-11'

test.each([
  ['2027-01-04', '4 to 10 January'],
  ['2026-12-28', '28 Dec to 3 Jan'],
  ['2026-11-16', '16 to 22 Nov 2026'],
  ['2026-11-30', '30 Nov to 6 Dec 2026'],
])('formats the week of %s as "%s"', (weekOf, expected) => {
  expect(formatWeekRange(weekOf, TODAY)).toBe(expected)
})

test.each([
  [[1], TODAY, 'bothPending'],
  [[5], SUNDAY, 'onePending'],
  [[5, 6], SUNDAY, null],
  [[1], NEXT_MONDAY, 'skipped'],
  [[5], NEXT_MONDAY, null],
])('with pieces %j on %s, the missing essays status is %s', (pieceNumbers, today, expected) => {
  expect(getMissingEssaysStatus(createVoicesWeek({ pieceNumbers }), today)).toBe(expected)
})

test('the last piece of a week has no next piece', () => {
  const week = createVoicesWeek()

  expect(findNextPiece(week, week.pieces[3].id)).toBeUndefined()
})
