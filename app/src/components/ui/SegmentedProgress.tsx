import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ColorName, radii, spacing, useColors } from '@/theme'

type Props = { segmentColors: ColorName[] }

/** Decorative: the heading beside it states the position. */
export function SegmentedProgress({ segmentColors }: Props): ReactElement {
  const themeColors = useColors()
  // The opaque divider colour is invisible on the header glow.
  const colors = { ...themeColors, divider: `${themeColors.textSecondary}40` }
  return (
    <View aria-hidden style={styles.track}>
      {segmentColors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
})
