import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, sizes, spacing } from '@/theme'

const CHIP_WIDTHS = ['13%', '26%', '42%'] as const

function StoryCardSkeleton(): ReactElement {
  return (
    <Card style={styles.lines}>
      <Skeleton height={20} />
      <Skeleton height={20} width="62%" />
      <Skeleton height={12} />
      <Skeleton height={12} />
      <Skeleton height={12} width="78%" />
      <Skeleton height={64} borderRadius={radii.inner} />
      <Skeleton height={12} width="32%" />
    </Card>
  )
}

export function EditionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={[styles.row, styles.listenCard]}>
        <Skeleton height={sizes.button} width={sizes.button} borderRadius={radii.pill} />
        <View style={[styles.lines, styles.fill]}>
          <Skeleton height={16} width="52%" />
          <Skeleton height={12} width="70%" />
        </View>
      </Card>
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} height={34} width={width} borderRadius={radii.pill} />
        ))}
      </View>
      <Skeleton height={24} width="34%" />
      <StoryCardSkeleton />
      <StoryCardSkeleton />
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listenCard: { gap: spacing.md, padding: spacing.md },
  lines: { gap: spacing.md },
  fill: { flex: 1 },
})
