import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'

import type { Attempt } from './types'

// The limits are separate, so that no amount of practice evicts a daily attempt.
const MAX_DAILY_ATTEMPT_COUNT = 14
const MAX_PRACTICE_ATTEMPT_COUNT = 10

/** Holds daily attempts and then practice attempts, each oldest first. */
export const useAttemptsStore = createPersistedStore<{ attempts: Attempt[] }>({
  name: 'attempts',
  version: 1,
  initialState: { attempts: [] },
})

export function getAttempts(): Attempt[] {
  return useAttemptsStore.getState().attempts
}

export function findAttempt(attemptId: string): Attempt | undefined {
  return getAttempts().find(({ id }) => id === attemptId)
}

/** Does nothing if an attempt with the same id is stored. */
export function addAttempt(attempt: Attempt): void {
  if (findAttempt(attempt.id)) return
  const attempts = [...getAttempts(), attempt]
  useAttemptsStore.setState({
    attempts: [
      ...attempts.filter(({ isPractice }) => !isPractice).slice(-MAX_DAILY_ATTEMPT_COUNT),
      ...attempts.filter(({ isPractice }) => isPractice).slice(-MAX_PRACTICE_ATTEMPT_COUNT),
    ],
  })
}

export function updateAttempt(attemptId: string, changes: Partial<Attempt>): void {
  useAttemptsStore.setState({
    attempts: getAttempts().map((attempt) =>
      attempt.id === attemptId ? { ...attempt, ...changes } : attempt,
    ),
  })
}

export function removeDailyAttempts(date: IsoDate): void {
  useAttemptsStore.setState({
    attempts: getAttempts().filter((attempt) => attempt.isPractice || attempt.date !== date),
  })
}
