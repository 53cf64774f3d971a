import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { Edition } from '@/api/types'
import { NextBadgeCard } from '@/components/badges/NextBadgeCard'
import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import { isEditionNotFoundError } from '@/lib/editions/queries'
import { openQuiz } from '@/lib/navigation/navigate'
import { useIsOnline } from '@/lib/network/connectivity'
import { formatWeekday } from '@/lib/quiz/format'
import { ATTEMPT_DEADLINE } from '@/lib/quiz/rules'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'
import { getIstDate, getIstTimestamp } from '@/lib/time/ist'
import { useClock } from '@/lib/time/useClock'

import { QuizCard } from './QuizCard'
import { QuizTabLayout } from './QuizTabLayout'
import { StreakCard } from './StreakCard'

const { upcoming, unreachable } = strings.quiz

function useUpcomingText({ error }: UseQueryResult): { title: string; message: string } {
  const isOnline = useIsOnline()
  const isEarly = useClock((now) => now < getIstTimestamp(getIstDate(now), PUBLICATION_DEADLINE))
  if (isEarly) return { title: upcoming.title, message: upcoming.due(PUBLICATION_DEADLINE) }
  // Only the server can confirm that there is no quiz, and so that the streak is safe.
  const isConfirmed = isOnline && (!error || isEditionNotFoundError(error))
  if (isConfirmed) return { title: upcoming.title, message: upcoming.late }
  return { title: unreachable.title, message: unreachable.message(ATTEMPT_DEADLINE) }
}

type Props = { latestEdition: Edition | undefined; latestIdQuery: UseQueryResult }

/** The Quiz tab while the phone has no quiz for today. It offers the latest one as practice. */
export function UpcomingQuiz({ latestEdition, latestIdQuery }: Props): ReactElement {
  const { title, message } = useUpcomingText(latestIdQuery)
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
