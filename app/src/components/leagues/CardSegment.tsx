import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useColors } from '@/theme'

import { ROW_INSET } from './StandingRow'

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One item of a virtualised list. Consecutive segments look like a single card. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactElement {
  const backgroundColor = useColors().card
  return (
    <View
      style={[styles.segment, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: ROW_INSET },
  first: {
    paddingTop: ROW_INSET,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: ROW_INSET,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
})
