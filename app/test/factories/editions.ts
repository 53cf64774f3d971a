import { SECTION_IDS } from '@/lib/editions/sections'

export const TODAY = '2027-01-08'
export const YESTERDAY = '2027-01-07'
export const NOW = '2027-01-08T07:12:00+05:30'

const STORIES_PER_SECTION = 2

export function createStory(number, overrides = {}) {
  const editionId = overrides.editionId ?? TODAY
  return {
    id: `${editionId}-0${number}`,
    editionId,
    sectionId: 'ai_tech',
    order: number,
    headline: `Headline ${number}`,
    summary: `Summary ${number}.`,
    takeaway: `Takeaway ${number}.`,
    sourceName: 'Deccan Ledger',
    sourceUrl: `https://example.com/${number}`,
    otherSources: [],
    corrections: [],
    ...overrides,
  }
}

export function createMarketClose(overrides = {}) {
  return {
    index: 'NIFTY50',
    close: 27018.35,
    decimalPlaces: 2,
    changePct: 0.68,
    asOf: `${YESTERDAY}T10:00:00Z`,
    tradingDate: YESTERDAY,
    recentCloses: [26900.1, 26835.87, 27018.35],
    ...overrides,
  }
}

export function createMover(overrides = {}) {
  return {
    ticker: 'NARMADA',
    companyName: 'Narmada Motors',
    market: 'IN',
    changePct: 6.2,
    tradingDate: YESTERDAY,
    reason: 'December sales rose 31%.',
    sourceName: 'Bazaar Wire',
    sourceUrl: 'https://example.com/narmada',
    ...overrides,
  }
}

/** 420 s long. Chapters start at 10, 140 and 270 s, and a story every 65 s from 12 s. */
export function createAudioEpisode(editionId = TODAY, overrides = {}) {
  const id = overrides.id ?? `${editionId}-0123456789ab`
  return {
    id,
    editionId,
    url: `https://firstchai.example.com/audio/${id}.mp3`,
    artworkUrl: 'https://firstchai.example.com/static/artwork.jpg',
    durationSec: 420,
    byteCount: 5_040_000,
    chapters: SECTION_IDS.map((sectionId, index) => ({ sectionId, startSec: 10 + 130 * index })),
    storyOffsets: Array.from({ length: SECTION_IDS.length * STORIES_PER_SECTION }, (_, index) => ({
      storyId: `${editionId}-0${index + 1}`,
      startSec: 12 + 65 * index,
    })),
    ...overrides,
  }
}

/** Has "Headline 1" to "Headline 6", two in each section. */
export function createEdition(id = TODAY, overrides = {}) {
  const audio = 'audio' in overrides ? overrides.audio : createAudioEpisode(id)
  return {
    id,
    publishedAt: `${id}T00:30:00Z`,
    status: 'published',
    sharpestStoryId: `${id}-01`,
    pageUrl: `https://firstchai.example.com/brief/${id}`,
    sections: SECTION_IDS.map((sectionId, order) => ({
      id: sectionId,
      editionId: id,
      order,
      reviewedAt: null,
      stories: Array.from({ length: STORIES_PER_SECTION }, (_, index) =>
        createStory(order * STORIES_PER_SECTION + index + 1, { editionId: id, sectionId }),
      ),
    })),
    marketCloses: [createMarketClose()],
    movers: [createMover()],
    marketCorrections: [],
    audioId: audio?.id ?? null,
    audio,
    quizId: `quiz-${id}`,
    ...overrides,
  }
}

export function createEditionSummary(id = TODAY, overrides = {}) {
  return {
    id,
    status: 'published',
    headline: `Top story of ${id}`,
    quizId: `quiz-${id}`,
    revision: '0',
    ...overrides,
  }
}

/** Mocks the edition routes. Pass the newest edition first. */
export function serveEditions(server, editions = [createEdition()]) {
  server.onGet('/editions/latest').reply(200, editions[0])
  server.onGet('/editions').reply(
    200,
    editions.map(({ id, quizId }) => createEditionSummary(id, { quizId })),
  )
  editions.forEach((edition) => server.onGet(`/editions/${edition.id}`).reply(200, edition))
}
