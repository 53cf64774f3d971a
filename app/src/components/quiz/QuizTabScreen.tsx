import type { ReactElement } from 'react'

import { isEditionNotFoundError } from '@/lib/editions/queries'
import { usePolledLatestIdQuery, useStoredEditionQuery } from '@/lib/reading/queries'
import { useToday } from '@/lib/time/useClock'

import { DailyQuiz } from './DailyQuiz'
import { QuizTabPlaceholder } from './QuizTabPlaceholder'
import { UpcomingQuiz } from './UpcomingQuiz'

export function QuizTabScreen(): ReactElement {
  const today = useToday()
  const latestIdQuery = usePolledLatestIdQuery()
  const editionQuery = useStoredEditionQuery(latestIdQuery.data)
  const edition = editionQuery.data

  if (edition?.quizId && edition.id >= today) return <DailyQuiz quizId={edition.quizId} />
  if (edition || isEditionNotFoundError(latestIdQuery.error)) {
    return <UpcomingQuiz latestEdition={edition} latestIdQuery={latestIdQuery} />
  }
  return <QuizTabPlaceholder query={latestIdQuery.data ? editionQuery : latestIdQuery} />
}
