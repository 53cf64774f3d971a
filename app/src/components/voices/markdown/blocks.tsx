import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { fontFamilies, radii, spacing, useColors } from '@/theme'

export function BlockQuote({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.quote}>
      <View style={[styles.quoteBar, { backgroundColor: useColors().brand }]} />
      <View style={styles.content}>{children}</View>
    </View>
  )
}

type ListItemProps = { marker: string; children: ReactNode }

export function ListItem({ marker, children }: ListItemProps): ReactElement {
  return (
    <View role="listitem" style={styles.listItem}>
      <Text variant="reading" color="brand" isTabular isCentered style={styles.marker}>
        {marker}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  )
}

export function ThematicBreak(): ReactElement {
  const dotStyle = [styles.dot, { backgroundColor: useColors().brand }]
  return (
    <View role="separator" style={styles.thematicBreak}>
      <View style={dotStyle} />
      <View style={dotStyle} />
      <View style={dotStyle} />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  quote: { flexDirection: 'row', gap: spacing.lg, marginVertical: spacing.sm },
  quoteBar: { width: 3, marginVertical: spacing.xs, borderRadius: radii.pill },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: 20, fontFamily: fontFamilies.semibold },
  thematicBreak: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginVertical: spacing.lg,
  },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
})
