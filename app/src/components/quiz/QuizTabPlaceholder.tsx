import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { ErrorState } from '@/components/ui/ErrorState'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii, sizes, spacing } from '@/theme'

import { QuizTabLayout } from './QuizTabLayout'

/** The Quiz tab while `query` is loading, or after it failed with nothing stored. */
export function QuizTabPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <QuizTabLayout>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonGroup>
          <Card style={[styles.card, styles.startCard]}>
            <Skeleton height={68} width="85%" borderRadius={radii.inner} />
            <Skeleton height={28} width="65%" />
            <Skeleton height={28} width="50%" />
            <Skeleton height={14} width="85%" />
            <Skeleton height={sizes.button} borderRadius={radii.pill} />
          </Card>
          <Card style={styles.card}>
            <Skeleton height={20} width="45%" />
            <Skeleton height={32} borderRadius={radii.pill} />
          </Card>
        </SkeletonGroup>
      )}
    </QuizTabLayout>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  startCard: { alignItems: 'center', paddingTop: spacing.xxl },
})
