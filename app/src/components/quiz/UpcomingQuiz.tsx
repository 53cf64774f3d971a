import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { Edition } from '@/api/types'
import { NextBadgeCard } from '@/components/badges/NextBadgeCard'
import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import { openQuiz } from '@/lib/navigation/navigate'
import { formatWeekday } from '@/lib/quiz/format'
import { ATTEMPT_DEADLINE } from '@/lib/quiz/rules'
import { type MissingQuizReason, useMissingQuizReason } from '@/lib/quiz/useMissingQuizReason'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'

import { QuizCard } from './QuizCard'
import { QuizTabLayout } from './QuizTabLayout'
import { StreakCard } from './StreakCard'

const { upcoming, unreachable } = strings.quiz

const TEXTS: Record<MissingQuizReason, { title: string; message: string }> = {
  due: { title: upcoming.title, message: upcoming.due(PUBLICATION_DEADLINE) },
  late: { title: upcoming.title, message: upcoming.late },
  unreachable: { title: unreachable.title, message: unreachable.message(ATTEMPT_DEADLINE) },
}

type Props = { latestEdition: Edition | undefined; latestIdQuery: UseQueryResult }

/** The Quiz tab while the phone has no quiz for today. It offers the latest one as practice. */
export function UpcomingQuiz({ latestEdition, latestIdQuery }: Props): ReactElement {
  const { title, message } = TEXTS[useMissingQuizReason(latestIdQuery.error)]
  const quizId = latestEdition?.quizId
  return (
    <QuizTabLayout>
      <QuizCard title={title} message={message} outcomes={null}>
        {quizId && (
          <Button
            label={upcoming.practise(formatWeekday(latestEdition.id))}
            onPress={() => openQuiz(quizId)}
          />
        )}
        <Button
          variant={quizId ? 'text' : 'primary'}
          label={upcoming.checkAgain}
          onPress={latestIdQuery.refetch}
          isBusy={latestIdQuery.isFetching}
        />
      </QuizCard>
      <StreakCard />
      <NextBadgeCard />
    </QuizTabLayout>
  )
}
