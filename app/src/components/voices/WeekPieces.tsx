import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { SectionHeading } from '@/components/ui/SectionHeading'
import { TileGrid } from '@/components/ui/TileGrid'
import { strings } from '@/i18n'
import { useToday } from '@/lib/time/useClock'
import type { VoicesWeek } from '@/lib/voices/types'
import {
  getMissingEssaysStatus,
  isWeekOver,
  listEssays,
  LONG_READ_CATEGORIES,
} from '@/lib/voices/week'

import { MissingPieceCard } from './MissingPieceCard'
import { PieceCard } from './PieceCard'

type Props = {
  week: VoicesWeek
  /** The week could not be refreshed, so pieces that it lacks may have been published since. */
  isStale: boolean
  onRefresh: () => void
}

export function WeekPieces({ week, isStale, onRefresh }: Props): ReactElement {
  const today = useToday()
  const { currentWeekPending, emptyWeek, essays, missingEssays, missingLongRead } = strings.voices
  const isOver = isWeekOver(week.weekOf, today)
  const missingStatus = isOver && !isStale ? 'skipped' : 'pending'
  const essaysStatus = isStale ? null : getMissingEssaysStatus(week, today)
  const essayPieces = listEssays(week)

  if (week.pieces.length === 0) {
    return (
      <EmptyState icon="book-outline" {...emptyWeek[missingStatus]}>
        <Button label={emptyWeek.action} onPress={onRefresh} />
      </EmptyState>
    )
  }
  return (
    <>
      {missingStatus === 'skipped' && week.nextWeek === null && (
        <Banner icon="time-outline" message={currentWeekPending} />
      )}
      <TileGrid titles={week.pieces.map((piece) => piece.title)}>
        {LONG_READ_CATEGORIES.map((category) => {
          const piece = week.pieces.find((candidate) => candidate.category === category)
          if (piece) return <PieceCard key={category} piece={piece} isTile />
          const notice = missingLongRead[isStale ? 'unknown' : missingStatus]
          return <MissingPieceCard key={category} category={category} {...notice} />
        })}
      </TileGrid>
      {(essayPieces.length > 0 || essaysStatus) && <SectionHeading title={essays} />}
      {essayPieces.map((piece) => (
        <PieceCard key={piece.id} piece={piece} />
      ))}
      {essaysStatus && <MissingPieceCard {...missingEssays[essaysStatus]} />}
    </>
  )
}
