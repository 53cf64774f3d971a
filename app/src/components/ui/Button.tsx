import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { type ColorName, sizes, spacing, useColors } from '@/theme'

import { Icon, type IconName } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

type Variant = 'primary' | 'outline' | 'card' | 'text' | 'destructive'

const VARIANT_COLORS: Record<Variant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'textPrimary' },
  card: { content: 'textPrimary', fill: 'card' },
  text: { content: 'brand' },
  destructive: { content: 'onPrimary', fill: 'negative' },
}

type Props = {
  label: string
  onPress: () => void
  variant?: Variant
  icon?: IconName
  trailingIcon?: IconName
  isDisabled?: boolean
  isBusy?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const colors = useColors()
  const { content, fill } = VARIANT_COLORS[variant]
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.primary },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text variant="control" color={content} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
})
