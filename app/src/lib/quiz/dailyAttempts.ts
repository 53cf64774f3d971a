/** Combines the attempts on this phone with the counted attempts in the server's profile. */
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { defineProfileQuery, type Profile, PROFILE_KEY } from '@/lib/account/queries'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import type { IsoDate } from '@/lib/time/ist'

import { getAttempts, useAttemptsStore } from './attemptsStore'
import type { Attempt } from './types'

export type DailyAttempts = Record<IsoDate, Attempt>

/** The server's copy wins: it includes attempts from a previous phone, and rescoring. */
function mergeDailyAttempts(attempts: Attempt[], profile: Profile | undefined): DailyAttempts {
  const dailyAttempts: DailyAttempts = Object.fromEntries(
    attempts.filter(({ isPractice }) => !isPractice).map((attempt) => [attempt.date, attempt]),
  )
  for (const countedAttempt of profile?.recentAttempts ?? []) {
    dailyAttempts[countedAttempt.date] = {
      ...countedAttempt,
      isPractice: false,
      status: 'counted',
      failure: null,
      hasUnseenBadges: attempts.some(
        ({ id, hasUnseenBadges }) => id === countedAttempt.id && hasUnseenBadges,
      ),
    }
  }
  return dailyAttempts
}

export function getDailyAttempts({ queryClient }: Runtime): DailyAttempts {
  return mergeDailyAttempts(getAttempts(), queryClient.getQueryData<Profile>(PROFILE_KEY))
}

/** Reads the stored profile and sends no request. */
export function useDailyAttempts(): DailyAttempts {
  const attempts = useAttemptsStore((state) => state.attempts)
  const profile = useQuery({ ...defineProfileQuery(useRuntime()), enabled: false }).data
  return useMemo(() => mergeDailyAttempts(attempts, profile), [attempts, profile])
}

/** Finds a daily or practice attempt. */
export function useAttempt(attemptId: string): Attempt | undefined {
  const attempts = useAttemptsStore((state) => state.attempts)
  return [...Object.values(useDailyAttempts()), ...attempts].find(({ id }) => id === attemptId)
}
