import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ErrorState } from '@/components/ui/ErrorState'
import { TileGrid } from '@/components/ui/TileGrid'
import { TileGridSkeleton } from '@/components/ui/TileGridSkeleton'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { formatMonth } from '@/lib/archive/calendar'
import type { ArchiveMonth } from '@/lib/archive/useArchiveMonth'
import { useQuizScores } from '@/lib/quiz/playedQuizzes'
import { useToday } from '@/lib/time/useClock'

import { EditionTile } from './EditionTile'

export function MonthEditions({ archive }: { archive: ArchiveMonth }): ReactElement {
  const { month, latestMonth, selectMonth, query, editions } = archive
  const today = useToday()
  // Scores come from the stored profile, which this keeps current.
  useProfileQuery()
  const scores = useQuizScores()

  if (editions.length > 0) {
    return (
      <TileGrid titles={editions.map((edition) => edition.headline)}>
        {editions.map((edition) => (
          <EditionTile
            key={edition.id}
            edition={edition}
            isToday={edition.id === today}
            score={scores[edition.id]}
          />
        ))}
      </TileGrid>
    )
  }
  if (query.isPending) return <TileGridSkeleton tileHeight={152} />
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />

  const { title, message, action } = strings.archive.emptyMonth
  return (
    <EmptyState icon="calendar-outline" title={title(formatMonth(month))} message={message}>
      {month !== latestMonth && <Button label={action} onPress={() => selectMonth(latestMonth)} />}
    </EmptyState>
  )
}
