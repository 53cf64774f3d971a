import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, spacing } from '@/theme'

function SkeletonRow({ count, height }: { count: number; height: number }): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} width="29%" borderRadius={radii.inner} />
      ))}
    </View>
  )
}

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <SkeletonRow count={3} height={64} />
        <Skeleton height={44} borderRadius={radii.pill} />
      </Card>
      <Skeleton height={28} width="30%" />
      <Card style={styles.card}>
        <SkeletonRow count={3} height={108} />
        <SkeletonRow count={2} height={108} />
      </Card>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
})
