import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { spacing } from '@/theme'

/** Two columns, or one when narrow. Tiles with flexGrow: 1 share their row's height. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useIsNarrow() ? '100%' : '50%'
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
