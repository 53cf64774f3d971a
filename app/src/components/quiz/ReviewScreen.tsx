import type { ReactElement, ReactNode } from 'react'

import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useAttempt } from '@/lib/quiz/dailyAttempts'
import { useQuizQuery } from '@/lib/quiz/queries'
import type { Attempt } from '@/lib/quiz/types'

import { MissingQuizState } from './MissingQuizState'
import { ReviewCard } from './ReviewCard'

function ReviewCards({ attempt }: { attempt: Attempt }): ReactNode {
  const query = useQuizQuery(attempt.quizId)
  if (!query.data) return <MissingQuizState query={query} />
  return query.data.questions.map((question, index) => (
    <ReviewCard
      key={question.id}
      editionId={attempt.date}
      number={index + 1}
      question={question}
      answer={attempt.answers[index]}
    />
  ))
}

export function ReviewScreen({ attemptId }: { attemptId: string }): ReactElement {
  const attempt = useAttempt(attemptId)
  if (!attempt || attempt.status === 'playing') return <NotFoundScreen />
  return (
    <Screen>
      <NavigationHeader title={strings.quiz.review.title} />
      <ScreenScrollView>
        <ReviewCards attempt={attempt} />
      </ScreenScrollView>
    </Screen>
  )
}
