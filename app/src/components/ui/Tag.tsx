import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useColors } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export type Tone = 'brand' | 'warning' | 'positive' | 'negative'

type Props = { label: string; tone?: Tone; icon?: IconName }

export function Tag({ label, tone = 'brand', icon }: Props): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.pill, { backgroundColor: colors[`${tone}Subtle`] }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="tag" color={tone} isTabular style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
