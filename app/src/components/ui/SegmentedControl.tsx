import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { radii, sizes, spacing, useColors } from '@/theme'

import { PressableScale } from './PressableScale'
import { Text } from './Text'

type Props<Value extends string> = {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const colors = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.segmentTrack }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
                isScaleCapped
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill },
})
