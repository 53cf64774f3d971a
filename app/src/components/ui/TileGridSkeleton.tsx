import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/theme'

import { Card } from './Card'
import { Skeleton, SkeletonGroup } from './Skeleton'
import { TileGrid } from './TileGrid'

const TILE_COUNT = 4

/** The loading state of a TileGrid whose tiles have a label, a title and a caption. */
export function TileGridSkeleton({ tileHeight }: { tileHeight: number }): ReactElement {
  return (
    <SkeletonGroup>
      <TileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} style={[styles.tile, { height: tileHeight }]}>
            <Skeleton height={12} width="45%" />
            <View style={styles.title}>
              <Skeleton height={14} />
              <Skeleton height={14} />
              <Skeleton height={14} width="65%" />
            </View>
            <Skeleton height={10} width="55%" />
          </Card>
        ))}
      </TileGrid>
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  tile: { gap: spacing.lg },
  title: { flex: 1, gap: spacing.sm },
})
