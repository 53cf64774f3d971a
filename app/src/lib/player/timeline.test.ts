import { createEpisode } from '@test/factories/episodes'

import {
  buildTimeline,
  findLastStarted,
  skipHiddenChapters,
  toAudibleSec,
  toPositionSec,
} from './timeline'

const episode = createEpisode()
const withoutMiddleChapter = buildTimeline(episode, ['product_business'])

test.each([
  [[], 420],
  [['ai_tech'], 290],
  [['stock_market'], 270],
  [['ai_tech', 'product_business'], 160],
])('with %j hidden, the audible duration is %d s', (hiddenSections, expected) => {
  expect(buildTimeline(episode, hiddenSections).audibleDurationSec).toBe(expected)
})

test('lists only the visible chapters', () => {
  expect(withoutMiddleChapter.chapters).toEqual([
    { sectionId: 'ai_tech', startSec: 10, durationSec: 130 },
    { sectionId: 'stock_market', startSec: 270, durationSec: 150 },
  ])
})

test('keeps the greeting when every chapter of an episode is hidden', () => {
  const singleChapterEpisode = { ...episode, chapters: episode.chapters.slice(0, 1) }

  expect(buildTimeline(singleChapterEpisode, ['ai_tech']).spans).toEqual([
    { startSec: 0, durationSec: 10 },
  ])
})

test.each([
  [100, 100],
  [200, 140],
  [300, 170],
  [421, 290],
])('toAudibleSec maps %d to %d', (positionSec, expected) => {
  expect(toAudibleSec(withoutMiddleChapter, positionSec)).toBe(expected)
})

test.each([
  [-5, 0],
  [139, 139],
  [140, 270],
  [170, 300],
  [500, 420],
])('toPositionSec maps %d to %d', (audibleSec, expected) => {
  expect(toPositionSec(withoutMiddleChapter, audibleSec)).toBe(expected)
})

describe('skipHiddenChapters', () => {
  test.each([
    ['keeps a visible position', 99.75, 100, 100],
    ['skips ahead just before a hidden chapter starts', 139.25, 139.5, 270],
    ['skips ahead after a forward seek into it', 100, 200, 270],
    ['accepts a seek that lands just before the next chapter', 270, 269.99, 269.99],
    ['continues a 10 s rewind before it', 273, 263, 133],
    ['limits a long rewind into it to 10 s before it', 400, 150, 130],
  ])('%s', (_name, previousPositionSec, positionSec, expected) => {
    expect(skipHiddenChapters(withoutMiddleChapter, positionSec, previousPositionSec)).toBe(
      expected,
    )
  })

  test('skips two adjacent hidden chapters at once', () => {
    const timeline = buildTimeline(episode, ['ai_tech', 'product_business'])

    expect(skipHiddenChapters(timeline, 10, 9)).toBe(270)
  })
})

test('findLastStarted includes an item whose start a seek rounded down', () => {
  expect(findLastStarted(episode.stories, 76.999).headline).toBe('Headline 2')
})
