import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { PieceScreen } from '@/components/voices/PieceScreen'

export default function PieceRoute(): ReactElement {
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>()
  return <PieceScreen key={pieceId} pieceId={pieceId} />
}
