import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, spacing } from '@/theme'

import { ArticleCard } from './ArticleCard'

const PARAGRAPH_COUNT = 5
const LINE_WIDTHS = ['100%', '94%', '98%', '60%'] as const

export function PieceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.header}>
        <Skeleton height={24} width={84} borderRadius={radii.pill} />
        <Skeleton height={28} />
        <Skeleton height={28} width="70%" />
        <Skeleton height={16} width="45%" />
        <Skeleton height={14} width="35%" />
      </View>
      <ArticleCard>
        {Array.from({ length: PARAGRAPH_COUNT }, (_, index) => (
          <View key={index} style={styles.paragraph}>
            {LINE_WIDTHS.map((width) => (
              <Skeleton key={width} height={14} width={width} />
            ))}
          </View>
        ))}
      </ArticleCard>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  paragraph: { gap: spacing.md, marginBottom: spacing.xxl },
})
