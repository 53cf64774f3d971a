import type { ReactElement } from 'react'

import { NextBadgeCard } from '@/components/badges/NextBadgeCard'
import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { openQuiz } from '@/lib/navigation/navigate'
import { useIsOnline } from '@/lib/network/connectivity'
import { useDailyAttempts } from '@/lib/quiz/dailyAttempts'
import { useQuizQuery } from '@/lib/quiz/queries'
import { ATTEMPT_DEADLINE } from '@/lib/quiz/rules'
import { buildScorecard } from '@/lib/quiz/scorecard'

import { QuizTabLayout } from './QuizTabLayout'
import { QuizTabPlaceholder } from './QuizTabPlaceholder'
import { ResultActions } from './ResultActions'
import { ResultDetails } from './ResultDetails'
import { ScoreSummary } from './ScoreSummary'
import { ShareImageButton } from './ShareImageButton'
import { StartCard } from './StartCard'
import { StreakCard } from './StreakCard'

/** The Quiz tab once today's quiz is published: its start card, or its result. */
export function DailyQuiz({ quizId }: { quizId: string }): ReactElement {
  const quizQuery = useQuizQuery(quizId)
  const profile = useProfileQuery().data
  const dailyAttempts = useDailyAttempts()
  const isOnline = useIsOnline()
  const quiz = quizQuery.data
  if (!quiz) return <QuizTabPlaceholder query={quizQuery} />

  const attempt = dailyAttempts[quiz.editionId]
  if (!attempt || attempt.status === 'playing') {
    return (
      <QuizTabLayout>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={strings.quiz.offline(ATTEMPT_DEADLINE)}
          />
        )}
        <StartCard quiz={quiz} unfinishedAttempt={attempt} />
        <StreakCard />
        <NextBadgeCard />
      </QuizTabLayout>
    )
  }

  const scorecard = buildScorecard(quiz, attempt, profile)
  return (
    <QuizTabLayout headerAction={<ShareImageButton scorecard={scorecard} />}>
      <ScoreSummary scorecard={scorecard} />
      <ResultActions attemptId={attempt.id} scorecard={scorecard} />
      <ResultDetails attempt={attempt} onPlayAgain={() => openQuiz(quizId)} />
    </QuizTabLayout>
  )
}
