import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import type { VoicesPiece } from '@/lib/voices/types'
import { spacing } from '@/theme'

type Props = {
  piece: VoicesPiece
  /** Uses the compact layout for a TileGrid. */
  isTile?: boolean
  navigationMethod?: 'navigate' | 'replace'
}

export function PieceCard({
  piece,
  isTile = false,
  navigationMethod = 'navigate',
}: Props): ReactElement {
  const readingTime = strings.voices.readingTime(piece.readingMinutes)
  const isHalfWidth = !useIsNarrow() && isTile
  return (
    <Card
      onPress={() => router[navigationMethod](`/voices/${piece.id}`)}
      style={[styles.card, isTile && styles.tile]}
    >
      <Tag label={strings.voices.categories[piece.category]} />
      <Text variant={isTile ? 'tileTitle' : 'sectionTitle'} style={styles.title}>
        {piece.title}
      </Text>
      <View>
        <Text variant="captionStrong">{piece.sourcePerson}</Text>
        <Text variant="caption" color="textSecondary">
          {[piece.sourceOutlet, readingTime].join(isHalfWidth ? '\n' : ', ')}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tile: { flexGrow: 1, padding: 14 },
  title: { flexGrow: 1 },
})
