import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { artworkColors, radii, spacing, useColors } from '@/theme'

const { violet, pink, sunrise, navy } = artworkColors

const COLUMNS = [
  { rank: 2, height: 68, gradient: [violet, pink] },
  { rank: 1, height: 96, gradient: [sunrise, pink] },
  { rank: 3, height: 50, gradient: [violet, pink] },
] as const

export function PodiumArtwork(): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.podium}>
      {COLUMNS.map(({ rank, height, gradient }) => (
        <View key={rank} style={styles.column}>
          {rank === 1 ? (
            <View style={[styles.circle, { backgroundColor: colors.brand }]}>
              <Icon name="trophy" size={28} color="onPrimary" />
            </View>
          ) : (
            <View style={[styles.circle, styles.smallCircle, { backgroundColor: colors.card }]}>
              <Icon name="person" size={20} color="brand" />
            </View>
          )}
          <LinearGradient colors={gradient} style={[styles.bar, { height }]}>
            <Text variant="sectionTitle" isScaleCapped style={styles.rank}>
              {rank}
            </Text>
          </LinearGradient>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 6 },
  column: { alignItems: 'center', gap: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.pill,
  },
  smallCircle: { width: 44, height: 44 },
  bar: { alignItems: 'center', width: 72, paddingTop: 10, borderRadius: radii.inner },
  rank: { color: navy },
})
