import { strings } from '@/i18n'
import type { Profile } from '@/lib/account/queries'
import { formatShortDate } from '@/lib/time/format'
import { addToDate, type IsoDate } from '@/lib/time/ist'

type StreakContext = {
  today: IsoDate
  /** Whether the phone is offline, or the profile's latest refresh failed. */
  isProfileStale: boolean
  isTodayQueued: boolean
}

type StreakSummary = { title: string; note: string | null }

/** Gives a length as current only if the stored profile proves it. */
export function summariseStreak(
  profile: Profile | undefined,
  { today, isProfileStale, isTodayQueued }: StreakContext,
): StreakSummary {
  const labels = strings.quiz.streak
  if (!profile) return { title: labels.unknown, note: null }

  const { current } = profile.streak
  const note = isTodayQueued ? labels.pending(current + 1) : null
  if (current === 0) return { title: isTodayQueued ? labels.unknown : labels.none, note }

  // A gap ends the streak only if a quiz was published in it, which only the server knows.
  const lastCountedDate = profile.recentAttempts[0]?.date
  if (isProfileStale && lastCountedDate && lastCountedDate < addToDate(today, -1, 'day')) {
    const date = formatShortDate(lastCountedDate)
    return { title: labels.unknown, note: labels.unconfirmed(current, date) }
  }
  return { title: labels.length(current), note }
}
