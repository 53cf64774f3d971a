import { strings } from '@/i18n'

import { formatWeekday } from './format'
import { ATTEMPT_DEADLINE } from './rules'
import type { Attempt } from './types'

export function isAwaitingNickname({ failure }: Attempt): boolean {
  return failure?.code === 'INVALID_NICKNAME'
}

/** Explains why a daily attempt has not counted. Null if it has, or if nothing has failed yet. */
export function getStatusMessage(attempt: Attempt, { isOpen }: { isOpen: boolean }): string | null {
  const { status, failure } = attempt
  const messages = strings.quiz.status
  const weekday = formatWeekday(attempt.date)
  if (status === 'late' || status === 'uncounted') {
    return messages[status](weekday, ATTEMPT_DEADLINE)
  }
  if (!failure) return null
  if (status === 'refused') return messages.refused(weekday, failure.message)
  if (!isOpen) return messages.overdue(weekday, ATTEMPT_DEADLINE)
  if (isAwaitingNickname(attempt)) return messages.needsNickname(ATTEMPT_DEADLINE)
  return messages.waiting(ATTEMPT_DEADLINE)
}
