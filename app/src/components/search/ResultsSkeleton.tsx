import type { ReactElement } from 'react'

import { Card } from '@/components/ui/Card'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { spacing } from '@/theme'

export function ResultsSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ gap: spacing.md }}>
          <Skeleton height={12} width="45%" />
          <Skeleton height={16} />
          <Skeleton height={16} width="70%" />
          <Skeleton height={12} width="90%" />
        </Card>
      ))}
    </SkeletonGroup>
  )
}
