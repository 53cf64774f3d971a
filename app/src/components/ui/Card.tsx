import type { ReactElement, ReactNode } from 'react'
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import { type ColorName, radii, spacing, useColors } from '@/theme'

import { PressableScale } from './PressableScale'

type Props = AccessibilityProps & {
  fill?: ColorName
  /** Makes the whole card one button. Screen readers cannot reach controls nested inside it. */
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Card({ fill = 'card', onPress, style, ...viewProps }: Props): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useColors()[fill] }, style]
  if (onPress) return <PressableScale onPress={() => onPress()} style={cardStyle} {...viewProps} />
  return <View style={cardStyle} {...viewProps} />
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
})
