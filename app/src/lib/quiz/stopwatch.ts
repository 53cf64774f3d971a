/** Measures answering time. It has its own store, so that a tick re-renders only the timer. */
import { focusManager } from '@tanstack/react-query'

import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { Clock, Unsubscribe } from '@/services/types'

import { findAttempt } from './attemptsStore'

const TICK_INTERVAL_MS = 1_000
// A longer gap between ticks means that the process was suspended or the clock was changed.
const MAX_TICK_GAP_MS = 5_000

export const useStopwatchStore = createPersistedStore<{
  elapsedMsByAttemptId: Record<string, number>
}>({ name: 'stopwatches', version: 1, initialState: { elapsedMsByAttemptId: {} } })

export function getElapsedMs(attemptId: string): number {
  return useStopwatchStore.getState().elapsedMsByAttemptId[attemptId] ?? 0
}

export function useElapsedSeconds(attemptId: string): number {
  return useStopwatchStore(() => Math.floor(getElapsedMs(attemptId) / 1_000))
}

/** Also drops the entries of attempts that are no longer being played. */
function addElapsedMs(attemptId: string, durationMs: number): void {
  const entries = Object.entries({
    ...useStopwatchStore.getState().elapsedMsByAttemptId,
    [attemptId]: getElapsedMs(attemptId) + durationMs,
  })
  useStopwatchStore.setState({
    elapsedMsByAttemptId: Object.fromEntries(
      entries.filter(([id]) => findAttempt(id)?.status === 'playing'),
    ),
  })
}

/** Stores the elapsed time at each whole second, so killing the app discards less than one. */
function startTicking(clock: Clock, attemptId: string): Unsubscribe {
  let previousTime = clock.getNow()
  let timeout: ReturnType<typeof setTimeout>

  function storeElapsedTime(): void {
    const now = clock.getNow()
    addElapsedMs(attemptId, Math.min(Math.max(now - previousTime, 0), MAX_TICK_GAP_MS))
    previousTime = now
  }

  function scheduleTick(): void {
    const delayMs = TICK_INTERVAL_MS - (getElapsedMs(attemptId) % TICK_INTERVAL_MS)
    timeout = setTimeout(() => {
      storeElapsedTime()
      scheduleTick()
    }, delayMs)
  }

  scheduleTick()
  return () => {
    clearTimeout(timeout)
    storeElapsedTime()
  }
}

/** Runs while the app is in the foreground. The returned stop function is idempotent. */
export function startStopwatch(clock: Clock, attemptId: string): Unsubscribe {
  let stopTicking: Unsubscribe | undefined

  function setIsTicking(isTicking: boolean): void {
    stopTicking?.()
    stopTicking = isTicking ? startTicking(clock, attemptId) : undefined
  }

  setIsTicking(focusManager.isFocused())
  const unsubscribe = focusManager.subscribe(setIsTicking)
  return () => {
    unsubscribe()
    setIsTicking(false)
  }
}
