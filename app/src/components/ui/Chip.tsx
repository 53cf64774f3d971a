import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, sizes, spacing, useColors } from '@/theme'

import { PressableScale } from './PressableScale'
import { Text } from './Text'

type Props = { label: string; isSelected: boolean; onPress: () => void }

/** One of a set of exclusive choices. */
export function Chip({ label, isSelected, onPress }: Props): ReactElement {
  const colors = useColors()
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.brand : colors.card }]}>
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textSecondary'} isCentered>
          {label}
        </Text>
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.pill },
})
