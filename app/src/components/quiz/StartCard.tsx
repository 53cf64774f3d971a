import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import { openQuiz } from '@/lib/navigation/navigate'
import { formatWeekday } from '@/lib/quiz/format'
import { ATTEMPT_DEADLINE, getOutcomes } from '@/lib/quiz/rules'
import type { Attempt, Quiz } from '@/lib/quiz/types'
import { useIsQuizOpen } from '@/lib/quiz/useIsQuizOpen'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'

import { QuizCard } from './QuizCard'

type Props = { quiz: Quiz; unfinishedAttempt: Attempt | undefined }

type Prompt = { title: string; message: string; action: string }

function getPrompt({ quiz, unfinishedAttempt }: Props, isOpen: boolean): Prompt {
  const { start, resume, closed, upcoming } = strings.quiz
  if (!isOpen) {
    const action = upcoming.practise(formatWeekday(quiz.editionId))
    return { ...closed, message: closed.message(PUBLICATION_DEADLINE), action }
  }
  if (!unfinishedAttempt) return { ...start, message: start.message(ATTEMPT_DEADLINE) }
  const remainingCount = quiz.questions.length - unfinishedAttempt.answers.length
  return { ...resume, message: resume.message(remainingCount, ATTEMPT_DEADLINE) }
}

export function StartCard(props: Props): ReactElement {
  const { quiz, unfinishedAttempt } = props
  const isOpen = useIsQuizOpen(quiz.editionId)
  const { title, message, action } = getPrompt(props, isOpen)
  const outcomes = isOpen ? getOutcomes(quiz, unfinishedAttempt?.answers ?? []) : null
  return (
    <QuizCard title={title} message={message} outcomes={outcomes}>
      <Button
        icon={isOpen ? 'flash' : undefined}
        label={action}
        onPress={() => openQuiz(quiz.id)}
      />
    </QuizCard>
  )
}
