import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { type ColorName, radii, sizes, useColors } from '@/theme'

import { Icon, type IconName } from './Icon'
import { PressableScale } from './PressableScale'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  /** Null draws the icon without a circle. */
  fill?: ColorName | null
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill = 'card',
  isDisabled = false,
  style,
}: Props): ReactElement {
  const colors = useColors()
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
})
