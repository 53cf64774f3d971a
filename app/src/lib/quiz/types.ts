import type { Schemas } from '@/api/types'

export type Quiz = Schemas['QuizResponse']
export type Question = Schemas['QuestionResponse']
export type AttemptResult = Schemas['AttemptResponse']
export type BadgeType = Schemas['BadgeType']

/** An attempt moves from playing to queued, and then to one of the server's four outcomes. */
export type AttemptStatus = 'playing' | 'queued' | 'counted' | 'uncounted' | 'late' | 'refused'

/** One run through a quiz. The run that is not practice is that date's daily attempt. */
export type Attempt = Schemas['CountedAttemptResponse'] & {
  isPractice: boolean
  status: AttemptStatus
  /** Why a queued attempt is still queued, or why the server refused it. */
  failure: { code: string; message: string } | null
  hasUnseenBadges: boolean
}
