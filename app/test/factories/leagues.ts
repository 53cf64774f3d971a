export const LEAGUE_ID = '11111111-1111-4111-8111-111111111111'
export const LEAGUE_URL = `/leagues/${LEAGUE_ID}`
export const RANKING_URL = `${LEAGUE_URL}/ranking`
export const LEAGUE_NOT_FOUND = { code: 'LEAGUE_NOT_FOUND', message: 'This league was deleted' }

export function createLeague(changes = {}) {
  return {
    id: LEAGUE_ID,
    name: 'Product team',
    code: 'K7MQ4X',
    ownerId: 'user-early_bird',
    memberCount: 3,
    inviteUrl: 'https://firstchai.example.com/join/K7MQ4X',
    ...changes,
  }
}

export function createRankingEntry(nickname, changes = {}) {
  return {
    userId: `user-${nickname}`,
    nickname,
    rank: null,
    score: null,
    durationMs: null,
    weeklyTotal: 0,
    weeklyRank: null,
    ...changes,
  }
}

const STANDINGS = [
  { userId: 'user-filter_kaapi', nickname: 'filter_kaapi', rank: 1, score: 5, durationMs: 38_000 },
  { userId: 'user-early_bird', nickname: 'early_bird', rank: 2, score: 4, durationMs: 41_000 },
]

export function createLeagueSummary(changes = {}) {
  return { ...createLeague(), rank: 2, playedCount: 2, standings: STANDINGS, ...changes }
}

/** The reader, early_bird, owns the league, and is second today and first this week. */
export function createRanking(changes = {}) {
  return {
    asOf: '2027-01-08T07:12:00+05:30',
    date: '2027-01-08',
    userId: 'user-early_bird',
    successorId: 'user-night_owl',
    league: createLeague(),
    entries: [
      { ...STANDINGS[0], weeklyTotal: 9, weeklyRank: 2 },
      { ...STANDINGS[1], weeklyTotal: 18, weeklyRank: 1 },
      createRankingEntry('night_owl'),
    ],
    ...changes,
  }
}
