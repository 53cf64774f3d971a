import type { ReactElement, ReactNode } from 'react'
import { type AccessibilityProps, StyleSheet, View } from 'react-native'

import { sizes, spacing } from '@/theme'

import { Icon, type IconName } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

type Props = AccessibilityProps & {
  title: string
  subtitle?: string
  value?: string
  icon?: IconName
  isDestructive?: boolean
  onPress?: () => void
  /** Replaces the chevron of a row that has onPress. */
  trailing?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  ...accessibilityProps
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'negative' : 'brand'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="control"
            color={isDestructive ? 'negative' : 'textPrimary'}
            style={styles.title}
          >
            {title}
          </Text>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  )
  if (!onPress) {
    return (
      <View style={[styles.row, !trailing && styles.paragraphRow]} {...accessibilityProps}>
        {content}
      </View>
    )
  }
  return (
    <PressableScale onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  paragraphRow: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
})
