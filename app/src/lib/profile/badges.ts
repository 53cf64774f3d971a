import type { Profile } from '@/lib/account/queries'
import { QUESTION_COUNT } from '@/lib/quiz/rules'
import type { BadgeType } from '@/lib/quiz/types'
import { getIstDate, type IsoDate } from '@/lib/time/ist'

type BadgeProgress = { type: BadgeType; progress: number; target: number }

export type Badge = BadgeProgress & { earnedDate: IsoDate | null }

/** Returns every badge, in display order. */
export function listBadges(profile: Profile): Badge[] {
  const streak = profile.streak.current
  const scores = profile.recentAttempts.map(({ score }) => score)
  const badges: BadgeProgress[] = [
    { type: 'first_quiz', progress: profile.quizzesPlayed, target: 1 },
    { type: 'perfect_5', progress: Math.max(0, ...scores), target: QUESTION_COUNT },
    { type: 'streak_7', progress: streak, target: 7 },
    { type: 'streak_30', progress: streak, target: 30 },
    { type: 'perfect_week', progress: profile.perfectRun, target: 7 },
  ]
  return badges.map((badge) => {
    const earnedAt = profile.badges.find(({ type }) => type === badge.type)?.earnedAt
    return { ...badge, earnedDate: earnedAt ? getIstDate(earnedAt) : null }
  })
}

export function getCompletedFraction({ progress, target }: Badge): number {
  return Math.min(progress / target, 1)
}

/** Returns the locked badge with the highest completed fraction. */
export function findNextBadge(profile: Profile): Badge | undefined {
  return listBadges(profile)
    .filter(({ earnedDate }) => earnedDate === null)
    .sort((first, second) => getCompletedFraction(second) - getCompletedFraction(first))[0]
}
