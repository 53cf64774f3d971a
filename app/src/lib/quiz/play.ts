import { randomUUID } from 'expo-crypto'

import type { Runtime } from '@/lib/runtime/types'

import { findAttempt, getAttempts, updateAttempt } from './attemptsStore'
import { getDailyAttempts } from './dailyAttempts'
import { computeScore, isQuizOpen } from './rules'
import { getElapsedMs } from './stopwatch'
import type { Attempt, Quiz } from './types'

function createAttempt(quiz: Quiz, { isPractice }: Pick<Attempt, 'isPractice'>): Attempt {
  return {
    id: randomUUID(),
    quizId: quiz.id,
    date: quiz.editionId,
    isPractice,
    status: 'playing',
    answers: [],
    score: 0,
    durationMs: 0,
    newBadges: [],
    hasUnseenBadges: false,
    failure: null,
  }
}

/** Returns the unfinished attempt at `quiz`, or else a new one that is not stored yet. */
export function getNextAttempt(runtime: Runtime, quiz: Quiz): Attempt {
  const isOpen = isQuizOpen(quiz.editionId, runtime.services.clock.getNow())
  const dailyAttempt = getDailyAttempts(runtime)[quiz.editionId]
  // Only the server's clock decides, so answers given before the deadline are never discarded.
  if (dailyAttempt?.status === 'playing' && (isOpen || dailyAttempt.answers.length > 0)) {
    return dailyAttempt
  }
  // The server has no record of a refused attempt, so it would count the next one.
  if (isOpen && (!dailyAttempt || dailyAttempt.status === 'refused')) {
    return createAttempt(quiz, { isPractice: false })
  }
  const unfinishedPractice = getAttempts().find(
    ({ quizId, isPractice, status }) => quizId === quiz.id && isPractice && status === 'playing',
  )
  return unfinishedPractice ?? createAttempt(quiz, { isPractice: true })
}

type Answer = { attemptId: string; questionIndex: number; optionIndex: number }

/** Returns false if the question already has an answer. The last answer queues the attempt. */
export function recordAnswer(
  quiz: Quiz,
  { attemptId, questionIndex, optionIndex }: Answer,
): boolean {
  const attempt = findAttempt(attemptId)
  if (attempt?.answers.length !== questionIndex) return false
  const answers = [...attempt.answers, optionIndex]
  updateAttempt(attemptId, {
    answers,
    score: computeScore(quiz, answers),
    durationMs: getElapsedMs(attemptId),
    status: answers.length === quiz.questions.length ? 'queued' : 'playing',
  })
  return true
}
