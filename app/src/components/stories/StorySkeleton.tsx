import type { ReactElement } from 'react'

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { radii } from '@/theme'

export function StorySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={14} width="30%" />
      <Skeleton height={26} />
      <Skeleton height={26} width="72%" />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} width="55%" />
      <Skeleton height={96} borderRadius={radii.card} />
      <Skeleton height={136} borderRadius={radii.card} />
    </SkeletonGroup>
  )
}
