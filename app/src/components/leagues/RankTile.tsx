import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { type ColorName, radii, spacing, useColors } from '@/theme'

function getTileColors(rank: number | null): { fill: ColorName; content: ColorName } {
  if (rank === null) return { fill: 'cardMuted', content: 'textSecondary' }
  if (rank === 1) return { fill: 'brand', content: 'onPrimary' }
  return { fill: 'brandSubtle', content: 'brand' }
}

/** The reader's rank today; `rank` is null until they have played. */
export function RankTile({ rank }: { rank: number | null }): ReactElement {
  const colors = useColors()
  const { fill, content } = getTileColors(rank)
  const { ordinal, row } = strings.leagues
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Text variant="tag" color={content} isScaleCapped>
        {row.you}
      </Text>
      <Text variant="sectionTitle" color={content} isScaleCapped>
        {rank === null ? row.noValue : ordinal(rank)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 64, padding: spacing.sm, borderRadius: radii.inner },
})
