import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { hasErrorCode } from '@/api/ApiError'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { strings } from '@/i18n'
import { goToTab } from '@/lib/navigation/navigate'
import { radii } from '@/theme'

const OPTION_COUNT = 4

function QuestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={12} width="25%" />
      <Skeleton height={26} />
      <Skeleton height={26} width="70%" />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={60} borderRadius={radii.card} />
      ))}
    </SkeletonGroup>
  )
}

/** The loading, not-found or error state of a quiz query that has no data. */
export function MissingQuizState({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.isError) return <QuestionSkeleton />
  if (!hasErrorCode(query.error, 'QUIZ_NOT_FOUND')) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  const { title, message, action } = strings.quiz.missing
  return (
    <EmptyState icon="flash-off-outline" title={title} message={message}>
      <Button label={action} onPress={() => goToTab('/quiz')} />
    </EmptyState>
  )
}
