/**
 * Converts between two clocks. A `positionSec` is an offset in the audio file. An `audibleSec` is
 * what the reader sees: the same offset with the hidden chapters cut out.
 */
import type { SectionId } from '@/api/types'
import type { Episode } from '@/lib/episodes/episode'

/** Shorter than the silence before a chapter, and as long as the gap between position updates. */
const LOOKAHEAD_SEC = 0.5
const LOCK_SCREEN_SKIP_SEC = 10

/** A range of the file that plays. */
type Span = { startSec: number; durationSec: number }

type Chapter = Span & { sectionId: SectionId }

export type Timeline = {
  /** The greeting, then the chapters. */
  spans: Span[]
  /** The visible ones. */
  chapters: Chapter[]
  audibleDurationSec: number
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}

export function buildTimeline(episode: Episode, hiddenSections: SectionId[]): Timeline {
  const getStartSec = (index: number): number =>
    episode.chapters[index]?.startSec ?? episode.durationSec
  const chapters = episode.chapters
    .map((chapter, index) => ({
      ...chapter,
      durationSec: getStartSec(index + 1) - chapter.startSec,
    }))
    .filter((chapter) => !hiddenSections.includes(chapter.sectionId))
  const spans = [{ startSec: 0, durationSec: getStartSec(0) }, ...chapters]
  const audibleDurationSec = spans.reduce((sum, span) => sum + span.durationSec, 0)
  return { spans, chapters, audibleDurationSec }
}

export function toAudibleSec({ spans }: Timeline, positionSec: number): number {
  return spans.reduce(
    (sum, span) => sum + clamp(positionSec - span.startSec, 0, span.durationSec),
    0,
  )
}

/** Clamps `audibleSec` to the timeline. A boundary maps to the start of the later span. */
export function toPositionSec({ spans }: Timeline, audibleSec: number): number {
  let remainingSec = Math.max(audibleSec, 0)
  let endSec = 0
  for (const span of spans) {
    if (remainingSec < span.durationSec) return span.startSec + remainingSec
    remainingSec -= span.durationSec
    endSec = span.startSec + span.durationSec
  }
  return endSec
}

export function getRemainingSec(timeline: Timeline, positionSec: number): number {
  return timeline.audibleDurationSec - toAudibleSec(timeline, positionSec)
}

export function isAtEnd(timeline: Timeline, positionSec: number): boolean {
  return getRemainingSec(timeline, positionSec) === 0
}

function containsPosition(span: Span, positionSec: number): boolean {
  return positionSec >= span.startSec && positionSec < span.startSec + span.durationSec
}

/** Returns the last of `items` that has started. A native seek can land just before its target. */
export function findLastStarted<Item extends { startSec: number }>(
  items: Item[],
  positionSec: number,
): Item | undefined {
  return items.findLast((item) => item.startSec <= positionSec + LOOKAHEAD_SEC)
}

/** Returns `positionSec`, or where to continue if playback has entered a hidden chapter. */
export function skipHiddenChapters(
  timeline: Timeline,
  positionSec: number,
  previousPositionSec: number,
): number {
  const upcomingSec = positionSec + LOOKAHEAD_SEC
  if (timeline.spans.some((span) => containsPosition(span, upcomingSec))) return positionSec

  const boundaryAudibleSec = toAudibleSec(timeline, upcomingSec)
  const nextStartSec = toPositionSec(timeline, boundaryAudibleSec)
  const isRewind = upcomingSec < previousPositionSec
  if (!isRewind) return nextStartSec

  // The lock screen seeks in file time, so the rest of its rewind applies before the hidden chapter.
  const overshootSec = Math.min(nextStartSec - positionSec, LOCK_SCREEN_SKIP_SEC)
  return toPositionSec(timeline, boundaryAudibleSec - overshootSec)
}
