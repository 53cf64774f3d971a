import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { radii, sizes, useColors } from '@/theme'

const CELL_PADDING = 3

type Props<Value> = {
  label: string
  rows: Value[][]
  value: Value
  formatText: (value: Value) => string
  formatLabel: (value: Value) => string
  onChange: (value: Value) => void
}

export function OptionGrid<Value extends string | number>({
  label,
  rows,
  value,
  formatText,
  formatLabel,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors()

  function renderOption(option: Value): ReactElement {
    const isSelected = option === value
    return (
      <PressableScale
        key={option}
        role="radio"
        aria-label={formatLabel(option)}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={styles.cell}
      >
        <View style={[styles.option, { backgroundColor: isSelected ? colors.brand : colors.card }]}>
          <Text
            variant="control"
            color={isSelected ? 'onPrimary' : 'textPrimary'}
            isTabular
            isScaleCapped
          >
            {formatText(option)}
          </Text>
        </View>
      </PressableScale>
    )
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      {rows.map((options, index) => (
        <View key={index} style={styles.row}>
          {options.map(renderOption)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  label: { margin: CELL_PADDING },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: CELL_PADDING },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.inner,
  },
})
