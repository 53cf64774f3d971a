import { type ReactElement, useState } from 'react'

import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { getNextAttempt } from '@/lib/quiz/play'
import { useQuizQuery } from '@/lib/quiz/queries'
import type { Quiz } from '@/lib/quiz/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { MissingQuizState } from './MissingQuizState'
import { PracticeIntro } from './PracticeIntro'
import { QuizRun } from './QuizRun'

function QuizSession({ quiz }: { quiz: Quiz }): ReactElement {
  const runtime = useRuntime()
  const [attempt, setAttempt] = useState(() => getNextAttempt(runtime, quiz))
  const [startedAttemptId, setStartedAttemptId] = useState<string | null>(null)

  if (attempt.isPractice && attempt.answers.length === 0 && startedAttemptId !== attempt.id) {
    return <PracticeIntro date={attempt.date} onStart={() => setStartedAttemptId(attempt.id)} />
  }
  return (
    <QuizRun
      key={attempt.id}
      quiz={quiz}
      initialAttempt={attempt}
      onPlayAgain={() => setAttempt(getNextAttempt(runtime, quiz))}
    />
  )
}

export function QuizScreen({ quizId }: { quizId: string }): ReactElement {
  const query = useQuizQuery(quizId)
  if (query.data) return <QuizSession quiz={query.data} />
  return (
    <Screen>
      <NavigationHeader backIcon="close" />
      <ScreenScrollView>
        <MissingQuizState query={query} />
      </ScreenScrollView>
    </Screen>
  )
}
