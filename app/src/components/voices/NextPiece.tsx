import type { ReactElement } from 'react'

import { SectionHeading } from '@/components/ui/SectionHeading'
import { strings } from '@/i18n'
import type { VoicesPiece } from '@/lib/voices/types'
import { findNextPiece } from '@/lib/voices/week'
import { useVoicesWeekQuery } from '@/lib/voices/weekQueries'

import { PieceCard } from './PieceCard'

export function NextPiece({ piece }: { piece: VoicesPiece }): ReactElement | null {
  const week = useVoicesWeekQuery(piece.weekOf).data
  const nextPiece = week && findNextPiece(week, piece.id)
  if (!nextPiece) return null
  return (
    <>
      <SectionHeading title={strings.voices.reader.next} />
      <PieceCard piece={nextPiece} navigationMethod="replace" />
    </>
  )
}
