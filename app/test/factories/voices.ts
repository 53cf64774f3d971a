import { LONG_READ_CATEGORIES } from '@/lib/voices/week'

export const THIS_WEEK = '2027-01-04'
export const LAST_WEEK = '2026-12-28'

export function createPiece(number = 1, overrides = {}) {
  const weekOf = overrides.weekOf ?? THIS_WEEK
  return {
    id: `piece-${weekOf}-${number}`,
    weekOf,
    category: LONG_READ_CATEGORIES[number - 1] ?? 'weekend_essay',
    title: `Title ${number}`,
    body: `Body ${number}.`,
    readingMinutes: 6,
    sourcePerson: 'Meera Rao',
    sourceOutlet: 'Roadmap Radio',
    sourceUrl: `https://example.com/voices/${number}`,
    publishedAt: `${weekOf}T02:30:00Z`,
    ...overrides,
  }
}

/** Pieces 1 to 4 are the long reads, and 5 and 6 are the essays. */
export function createVoicesWeek({
  weekOf = THIS_WEEK,
  pieceNumbers = [1, 2, 3, 4],
  ...overrides
} = {}) {
  const pieces = pieceNumbers.map((number) => createPiece(number, { weekOf }))
  return { weekOf, previousWeek: null, nextWeek: null, pieces, ...overrides }
}

/** Mocks the Voices routes. Pass the latest week first. Any other week fails with 503. */
export function serveVoices(server, weeks = [createVoicesWeek()]) {
  server.onGet('/voices').reply(({ params }) => {
    const week = weeks.find(({ weekOf }) => params.week === null || params.week === weekOf)
    return week ? [200, week] : [503, { code: 'UNAVAILABLE', message: 'Try again shortly' }]
  })
  for (const piece of weeks.flatMap(({ pieces }) => pieces)) {
    server.onGet(`/voices/${piece.id}`).reply(200, piece)
  }
}
