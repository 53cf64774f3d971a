import { strings } from '@/i18n'
import { createRanking, createRankingEntry } from '@test/factories/leagues'

import { groupStandings } from './standings'

function groupEntries(entries, period = 'day') {
  return groupStandings(createRanking({ entries }), period)
}

test('a score of 0 counts as played', () => {
  const entry = createRankingEntry('Desk 12', { rank: 1, score: 0, durationMs: 9_000 })

  expect(groupEntries([entry]).played[0].result.score).toBe('0/5')
})

test('equal weekly totals keep their shared rank', () => {
  const entries = [3, 1, 1].map((weeklyRank, index) =>
    createRankingEntry(`Desk ${index}`, { weeklyRank }),
  )

  expect(groupEntries(entries, 'week').played.map(({ result }) => result.rank)).toEqual([1, 1, 3])
})

test('the reader comes first among those who have not played', () => {
  const entries = ['Desk 12', 'Amma', 'early_bird'].map((name) => createRankingEntry(name))

  const nicknames = groupEntries(entries).unplayed.map(({ nickname }) => nickname)

  expect(nicknames).toEqual(['early_bird', 'Desk 12', 'Amma'])
})

test.each([
  [41_500, '42 s'],
  [299_000, '299 s'],
  [300_000, '5 min'],
])('a duration of %d ms reads %j', (durationMs, expected) => {
  const entry = createRankingEntry('Desk 12', { rank: 1, score: 5, durationMs })

  expect(groupEntries([entry]).played[0].result.duration).toBe(expected)
})

test.each(['1st', '2nd', '3rd', '4th', '11th', '13th', '21st', '112th', '202nd', '300th'])(
  'formats the ordinal %s',
  (expected) => {
    expect(strings.leagues.ordinal(parseInt(expected, 10))).toBe(expected)
  },
)
