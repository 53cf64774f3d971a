import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, spacing } from '@/theme'

const PARAGRAPH_COUNT = 3
const LINE_WIDTHS = ['100%', '94%', '98%', '60%'] as const

export function PieceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={24} width={84} borderRadius={radii.pill} />
      <Skeleton height={28} />
      <Skeleton height={28} width="70%" />
      <Skeleton height={16} width="40%" />
      {Array.from({ length: PARAGRAPH_COUNT }, (_, index) => (
        <View key={index} style={styles.paragraph}>
          {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} height={14} width={width} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({ paragraph: { gap: spacing.md, marginTop: spacing.xl } })
