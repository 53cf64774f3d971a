import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { sizes, spacing } from '@/theme'

import { ROW_PADDING } from './StandingRow'

type Props = { label: string; isExpanded: boolean; onChange: (isExpanded: boolean) => void }

export function UnplayedToggle({ label, isExpanded, onChange }: Props): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: ROW_PADDING,
  },
  label: { flex: 1 },
})
