import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'

import { strings } from '@/i18n'
import { useServices } from '@/lib/runtime/useRuntime'
import type { Services } from '@/services'
import type { Unsubscribe } from '@/services/types'

import { recordAnswer } from './play'
import { getOutcome } from './rules'
import { startStopwatch } from './stopwatch'
import type { Attempt, Question, Quiz } from './types'

function playFeedback(
  { accessibility, haptics }: Services,
  question: Question,
  answer: number,
): void {
  const outcome = getOutcome(question, answer)
  if (outcome === 'wrong') {
    haptics.playError()
    accessibility.announce(
      strings.quiz.question.wrong(question.options[question.correctIndex] ?? ''),
    )
  } else {
    haptics.playSuccess()
    accessibility.announce(strings.quiz.optionNotes[outcome])
  }
}

/** Runs the stopwatch while `question` is visible and unanswered. Returns the option handler. */
export function useAnswerHandler(
  quiz: Quiz,
  attempt: Attempt,
  question: Question,
): (optionIndex: number) => void {
  const services = useServices()
  const stopStopwatchRef = useRef<Unsubscribe>(null)
  const questionIndex = quiz.questions.indexOf(question)
  const isTiming = useIsFocused() && attempt.answers.length === questionIndex

  useEffect(() => {
    if (!isTiming) return
    stopStopwatchRef.current = startStopwatch(services.clock, attempt.id)
    return stopStopwatchRef.current
  }, [attempt.id, isTiming, services])

  return (optionIndex) => {
    stopStopwatchRef.current?.()
    const isRecorded = recordAnswer(quiz, { attemptId: attempt.id, questionIndex, optionIndex })
    if (isRecorded) playFeedback(services, question, optionIndex)
  }
}
