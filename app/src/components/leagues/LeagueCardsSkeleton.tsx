import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, sizes, spacing } from '@/theme'

const CARD_COUNT = 2

export function LeagueCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.button} borderRadius={radii.pill} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Skeleton width="70%" height={18} />
              <Skeleton width="50%" height={14} />
            </View>
            <Skeleton width={64} height={59} borderRadius={radii.inner} />
          </View>
          <Skeleton height={6} />
          <Skeleton width="55%" height={16} />
        </Card>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: spacing.sm },
})
