import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { VoicesCategory } from '@/lib/voices/types'
import { radii, spacing, useColors } from '@/theme'

const BORDER_ALPHA = '59'

type Props = {
  /** Set for a long read, whose card fills a cell of the TileGrid. */
  category?: VoicesCategory
  title: string
  message: string
}

export function MissingPieceCard({ category, title, message }: Props): ReactElement {
  const borderColor = useColors().textSecondary + BORDER_ALPHA
  return (
    <View accessible style={[styles.card, category && styles.tile, { borderColor }]}>
      {category && (
        <Text variant="tag" color="textSecondary" style={styles.category}>
          {strings.voices.categories[category]}
        </Text>
      )}
      <Text variant="cardTitle">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: 14,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  tile: { flexGrow: 1 },
  category: { marginTop: 3, marginBottom: spacing.sm },
})
