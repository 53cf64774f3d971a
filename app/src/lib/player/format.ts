import type { SectionId } from '@/api/types'
import { strings } from '@/i18n'

function splitDuration(durationSec: number): [minutes: number, seconds: number] {
  return [Math.floor(durationSec / 60), Math.floor(durationSec % 60)]
}

/** "6:05" */
export function formatDuration(durationSec: number): string {
  const [minutes, seconds] = splitDuration(durationSec)
  return `${minutes}:${String(seconds).padStart(2, '0')}`
}

/** "6 minutes 5 seconds", because a screen reader speaks "6:05" as a time of day. */
export function formatSpokenDuration(durationSec: number): string {
  return strings.player.spokenDuration(...splitDuration(durationSec))
}

export function roundToMinutes(durationSec: number): number {
  return Math.max(Math.round(durationSec / 60), 1)
}

export function formatChapterTitle(sectionId: SectionId | undefined): string {
  return sectionId ? strings.common.sectionTitles[sectionId] : strings.common.appName
}
