import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Skeleton } from '@/components/ui/Skeleton'
import { radii, spacing } from '@/theme'

import { AVATAR_SIZE } from './Avatar'

export function RankingSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Card style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
          <View style={styles.name}>
            <Skeleton width={index % 2 === 0 ? '65%' : '45%'} height={16} />
          </View>
          <Skeleton width={36} height={16} />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
})
