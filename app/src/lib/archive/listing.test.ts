import { createEditionSummary } from '@test/factories/editions'

import { listArchiveEditions } from './listing'

const STORED_IDS = ['2027-01-02', '2027-01-01', '2026-12-31']

function listIds(month, { monthIds, hasRequestFailed = false } = {}) {
  return listArchiveEditions(month, {
    monthEditions: monthIds?.map((id) => createEditionSummary(id)),
    storedEditions: STORED_IDS.map((id) => createEditionSummary(id)),
    hasRequestFailed,
  }).map(({ id }) => id)
}

test('lists each edition of a loaded month once', () => {
  const monthIds = ['2026-12-31', '2026-12-30']

  expect(listIds('2026-12', { monthIds })).toEqual(monthIds)
})

test('adds an edition that was stored after the month loaded', () => {
  expect(listIds('2027-01', { monthIds: ['2027-01-01'] })).toEqual(['2027-01-02', '2027-01-01'])
})

test('lists the stored editions of a month while it loads', () => {
  expect(listIds('2026-12')).toEqual(['2026-12-31'])
})

test('lists every stored edition after a failed request', () => {
  expect(listIds('2027-01', { hasRequestFailed: true })).toEqual(STORED_IDS)
})

test('lists nothing after a failed request for a month with no stored edition', () => {
  expect(listIds('2026-11', { hasRequestFailed: true })).toEqual([])
})
