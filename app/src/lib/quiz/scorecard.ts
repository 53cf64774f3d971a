import { strings } from '@/i18n'
import type { Profile } from '@/lib/account/queries'
import type { IsoDate } from '@/lib/time/ist'

import { formatAnsweringTime, formatDateWithYear } from './format'
import { computeScore, getOutcomes, type Outcome } from './rules'
import type { Attempt, Quiz } from './types'

/** What a finished attempt shows and shares. It holds no question or answer. */
export type Scorecard = {
  date: IsoDate
  score: number
  outcomes: Outcome[]
  durationMs: number
  isPractice: boolean
  /** The current streak if this attempt is the latest in it, and otherwise 0. */
  streak: number
}

export function buildScorecard(
  quiz: Quiz,
  attempt: Attempt,
  profile: Profile | undefined,
): Scorecard {
  return {
    date: attempt.date,
    // Voiding only adds points, so the higher score comes from the more recent data.
    score: Math.max(attempt.score, computeScore(quiz, attempt.answers)),
    outcomes: getOutcomes(quiz, attempt.answers),
    durationMs: attempt.durationMs,
    isPractice: attempt.isPractice,
    streak: profile?.recentAttempts[0]?.id === attempt.id ? profile.streak.current : 0,
  }
}

export function formatShareText(scorecard: Scorecard): string {
  const { date, score, outcomes, durationMs, isPractice, streak } = scorecard
  const { share } = strings.quiz
  const lines = [
    share.heading(formatDateWithYear(date)),
    share.score(score, outcomes.length, formatAnsweringTime(durationMs)),
    outcomes.map((outcome) => share.squares[outcome]).join(''),
  ]
  if (isPractice) lines.push(strings.quiz.practice.label)
  if (streak > 0) lines.push(strings.quiz.streak.length(streak))
  return lines.join('\n')
}
