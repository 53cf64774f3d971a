import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { radii, sizes, spacing, useColors } from '@/theme'

import { Icon, type IconName } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

const MIN_SINGLE_ROW_WIDTH = 280

type Props = {
  icon: IconName
  message: string
  tone?: 'brand' | 'warning'
  action?: { label: string; onPress: () => void }
}

export function Banner({ icon, message, tone = 'brand', action }: Props): ReactElement {
  const colors = useColors()
  const isStacked = useIsNarrow(MIN_SINGLE_ROW_WIDTH)
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: colors[`${tone}Subtle`] },
      ]}
    >
      <View style={[styles.row, styles.content, !isStacked && styles.fill]}>
        <Icon name={icon} size={20} color={tone} />
        <Text variant="captionStrong" style={styles.fill}>
          {message}
        </Text>
      </View>
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={tone} isCentered>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { paddingVertical: 14 },
  fill: { flex: 1 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
})
