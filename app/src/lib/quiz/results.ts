import { type Profile, PROFILE_KEY } from '@/lib/account/queries'
import { refreshLeagues } from '@/lib/leagues/cache'
import type { Runtime } from '@/lib/runtime/types'

import { updateAttempt } from './attemptsStore'
import { QUIZ_KEY_PREFIX } from './queries'
import { isQuizOpen } from './rules'
import type { Attempt, AttemptResult, AttemptStatus } from './types'

function getFinalStatus(attempt: Attempt, result: AttemptResult, now: number): AttemptStatus {
  if (result.counted) return 'counted'
  return attempt.isPractice || isQuizOpen(attempt.date, now) ? 'uncounted' : 'late'
}

function addCountedAttempt(
  profile: Profile,
  { id, quizId, date, answers, durationMs }: Attempt,
  { score, streak, newBadges }: AttemptResult,
  now: number,
): Profile {
  if (profile.recentAttempts.some((attempt) => attempt.id === id)) return profile
  const earnedAt = new Date(now).toISOString()
  return {
    ...profile,
    streak,
    quizzesPlayed: profile.quizzesPlayed + 1,
    badges: [...profile.badges, ...newBadges.map((type) => ({ type, earnedAt }))],
    recentAttempts: [
      { id, quizId, date, answers, durationMs, score, newBadges },
      ...profile.recentAttempts,
    ],
  }
}

/** Updates the stored profile at once, so that the streak is right even if the refetch fails. */
export async function storeResult(
  { queryClient, services }: Runtime,
  attempt: Attempt,
  result: AttemptResult,
): Promise<void> {
  const now = services.clock.getNow()
  // A read that started before the submission would restore the previous streak.
  await queryClient.cancelQueries({ queryKey: PROFILE_KEY })
  updateAttempt(attempt.id, {
    status: getFinalStatus(attempt, result, now),
    // A phone whose clock is ahead labels a run as practice that the server then counts.
    isPractice: attempt.isPractice && !result.counted,
    score: result.score,
    newBadges: result.newBadges,
    hasUnseenBadges: result.newBadges.length > 0,
    failure: null,
  })
  if (result.counted) {
    queryClient.setQueryData<Profile>(
      PROFILE_KEY,
      (profile) => profile && addCountedAttempt(profile, attempt, result, now),
    )
    refreshLeagues(queryClient)
  }
  void queryClient.invalidateQueries({ queryKey: PROFILE_KEY })
  // The scores differ when a question was voided after the quiz was stored.
  if (result.score !== attempt.score) {
    void queryClient.invalidateQueries({ queryKey: [QUIZ_KEY_PREFIX, attempt.quizId] })
  }
}
