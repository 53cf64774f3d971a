import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { type DimensionValue, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder'

import { strings } from '@/i18n'
import { spacing, useColors } from '@/theme'

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient)

type Props = { height: number; width?: DimensionValue; borderRadius?: number }

/** One shimmering bar or block of a loading state. */
export function Skeleton({ height, width = '100%', borderRadius = 6 }: Props): ReactElement {
  const colors = useColors()
  const windowWidth = useWindowDimensions().width
  const isMotionReduced = useReducedMotion()
  return (
    <ShimmerPlaceholder
      width={windowWidth}
      height={height}
      stopAutoRun={isMotionReduced}
      shimmerColors={[colors.divider, colors.cardMuted, colors.divider]}
      style={{ width, borderRadius }}
    />
  )
}

/** Wraps a loading state, so that screen readers meet it as one element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={{ gap: spacing.md }}
    >
      {children}
    </View>
  )
}
