import type { ReactElement, ReactNode } from 'react'
import { type Role, StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { radii, spacing } from '@/theme'

/** Spans the screen's gutters, which gives running text the longest line that fits. */
export function ArticleCard(props: { role?: Role; children: ReactNode }): ReactElement {
  return <Card {...props} style={styles.card} />
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter + spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radii.floating,
  },
})
