/** These rules mirror the server's quizzes package, for offline play. The server's result wins. */
import { getIstTimestamp, type IsoDate } from '@/lib/time/ist'

import type { Question, Quiz } from './types'

export const QUESTION_COUNT = 5

/** HH:mm in IST. */
export const ATTEMPT_DEADLINE = '23:59'

/** Every answer to a void question earns the point. */
export type Outcome = 'correct' | 'wrong' | 'void'

/** Has no lower bound, so that a phone whose clock is behind still offers the daily attempt. */
export function isQuizOpen(date: IsoDate, now: number): boolean {
  return now < getIstTimestamp(date, ATTEMPT_DEADLINE)
}

export function getOutcome(question: Question, answer: number | undefined): Outcome {
  if (question.isVoid) return 'void'
  return answer === question.correctIndex ? 'correct' : 'wrong'
}

/** A reveal marks the chosen option and, unless the question is void, the correct one. */
export function getOptionOutcome(
  question: Question,
  answer: number | undefined,
  optionIndex: number,
): Outcome | null {
  if (answer === undefined) return null
  const outcome = getOutcome(question, optionIndex)
  return optionIndex === answer || outcome === 'correct' ? outcome : null
}

/** Returns one outcome for each of `answers`. */
export function getOutcomes({ questions }: Quiz, answers: number[]): Outcome[] {
  return questions
    .slice(0, answers.length)
    .map((question, index) => getOutcome(question, answers[index]))
}

export function computeScore(quiz: Quiz, answers: number[]): number {
  return getOutcomes(quiz, answers).filter((outcome) => outcome !== 'wrong').length
}
