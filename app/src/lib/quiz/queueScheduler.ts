import { onNicknameChange } from '@/lib/account/accountStore'
import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Runtime } from '@/lib/runtime/types'
import type { Unsubscribe } from '@/services/types'

import { useAttemptsStore } from './attemptsStore'
import { flushAttemptQueue } from './queue'
import type { Attempt } from './types'

const INITIAL_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 30_000

function countQueuedAttempts(attempts: Attempt[]): number {
  return attempts.filter(({ status }) => status === 'queued').length
}

function onAttemptQueued(listener: () => void): Unsubscribe {
  return useAttemptsStore.subscribe((state, previousState) => {
    if (countQueuedAttempts(state.attempts) > countQueuedAttempts(previousState.attempts)) {
      listener()
    }
  })
}

/** Flushes the queue whenever it may succeed, and with exponential back-off after a failure. */
export function startQueueScheduler(runtime: Runtime): Unsubscribe {
  let retryTimeout: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  async function flushWithRetry(retryDelayMs: number): Promise<void> {
    const outcome = await flushAttemptQueue(runtime)
    clearTimeout(retryTimeout)
    if (outcome !== 'failed' || isStopped) return
    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    retryTimeout = setTimeout(() => void flushWithRetry(nextDelayMs), retryDelayMs)
  }

  function restartFlush(): void {
    void flushWithRetry(INITIAL_RETRY_DELAY_MS)
  }

  function stopRetries(): void {
    isStopped = true
    clearTimeout(retryTimeout)
  }

  restartFlush()
  return combineUnsubscribes([
    onAttemptQueued(restartFlush),
    onForegroundOrReconnect(restartFlush),
    onNicknameChange(restartFlush),
    stopRetries,
  ])
}
