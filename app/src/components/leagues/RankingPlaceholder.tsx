import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { strings } from '@/i18n'
import type { Ranking } from '@/lib/leagues/types'
import { goToTab } from '@/lib/navigation/navigate'
import { radii, sizes } from '@/theme'

import { RankingSkeleton } from './RankingSkeleton'

type Props = { query: UseQueryResult<Ranking | null>; headerSkeleton?: ReactNode }

/** The states without a ranking: no longer a member, failed and loading. */
export function RankingPlaceholder({ query, headerSkeleton }: Props): ReactElement {
  const { unavailableTitle, unavailableMessage, goToLeagues } = strings.leagues.ranking
  if (query.data === null) {
    return (
      <EmptyState icon="exit-outline" title={unavailableTitle} message={unavailableMessage}>
        <Button label={goToLeagues} onPress={() => goToTab('/leagues')} />
      </EmptyState>
    )
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
  return (
    <SkeletonGroup>
      {headerSkeleton}
      <Skeleton height={sizes.touchTarget} borderRadius={radii.pill} />
      <RankingSkeleton rowCount={6} />
    </SkeletonGroup>
  )
}
