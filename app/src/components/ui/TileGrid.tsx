import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { spacing } from '@/theme'

// A word this long would break in the middle in a half-width tile.
const LONG_WORD_PATTERN = /[^\s-]{16,}/

type Props = { titles?: string[]; children: ReactNode }

/** Two columns, or one when the titles would not fit. Tiles with flexGrow: 1 share a row's height. */
export function TileGrid({ titles = [], children }: Props): ReactElement {
  const hasLongWord = titles.some((title) => LONG_WORD_PATTERN.test(title))
  const width = useIsNarrow() || hasLongWord ? '100%' : '50%'
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
})
