/** Sends queued attempts one at a time. The server deduplicates by id, so a resend is safe. */
import { ApiError, hasErrorCode, isRefusal } from '@/api/ApiError'
import type { Schemas } from '@/api/types'
import { isInvalidNicknameError } from '@/lib/account/nickname'
import { getErrorMessage } from '@/lib/network/getErrorMessage'
import type { Runtime } from '@/lib/runtime/types'

import { getAttempts, updateAttempt } from './attemptsStore'
import { storeResult } from './results'
import type { Attempt, AttemptResult } from './types'

/** A blocked queue needs a change to the account. A failed one needs only a retry. */
type FlushOutcome = 'empty' | 'blocked' | 'failed'

const runningFlushes = new WeakMap<Runtime, Promise<FlushOutcome>>()

/**
 * The server counts the first attempt that it receives, so daily attempts precede practice. The
 * newest date goes first, because only it can still meet its deadline.
 */
function getQueuedAttempts(): Attempt[] {
  return getAttempts()
    .filter(({ status }) => status === 'queued')
    .sort(
      (first, second) =>
        Number(first.isPractice) - Number(second.isPractice) ||
        Date.parse(second.date) - Date.parse(first.date),
    )
}

async function postAttempt(
  { api }: Runtime,
  { id, quizId, answers, durationMs }: Attempt,
): Promise<AttemptResult> {
  const body: Schemas['AttemptRequest'] = { id, quizId, answers, durationMs }
  const { data: result } = await api.post<AttemptResult>('/attempts', body)
  // A captive portal that answers with JSON must not remove the attempt from the queue.
  if (result.id !== id) {
    throw new ApiError('UNREACHABLE', `Response id ${result.id} is not attempt id ${id}`, null)
  }
  return result
}

function convertToFailure(error: unknown): Attempt['failure'] {
  const code = error instanceof ApiError ? error.code : 'UNEXPECTED'
  return { code, message: getErrorMessage(error) }
}

async function sendRemainingAttempts(runtime: Runtime): Promise<FlushOutcome> {
  const [attempt] = getQueuedAttempts()
  if (!attempt) return 'empty'
  try {
    await storeResult(runtime, attempt, await postAttempt(runtime, attempt))
  } catch (error) {
    const failure = convertToFailure(error)
    const isBlocked = isInvalidNicknameError(error) || hasErrorCode(error, 'DEVICE_REVOKED')
    if (isBlocked || !isRefusal(error)) {
      getQueuedAttempts().forEach(({ id }) => updateAttempt(id, { failure }))
      return isBlocked ? 'blocked' : 'failed'
    }
    updateAttempt(attempt.id, { status: 'refused', failure })
  }
  return sendRemainingAttempts(runtime)
}

/** Never rejects. A call during a running flush joins that flush. */
export function flushAttemptQueue(runtime: Runtime): Promise<FlushOutcome> {
  const flush =
    runningFlushes.get(runtime) ??
    sendRemainingAttempts(runtime).finally(() => runningFlushes.delete(runtime))
  runningFlushes.set(runtime, flush)
  return flush
}
