import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Icon, type IconName } from '@/components/ui/Icon'
import type { BadgeType } from '@/lib/quiz/types'
import { artworkColors, useColors } from '@/theme'

// Regular hexagons in a 64-unit square, drawn clockwise from the top vertex.
const OUTER_HEXAGON = 'M32 3L57.1 17.5V46.5L32 61L6.9 46.5V17.5Z'
const INNER_HEXAGON = 'M32 8L52.8 20V44L32 56L11.2 44V20Z'
const INNER_PERIMETER = 144
const HIGHLIGHT = 'M32 8L52.8 20L11.2 44V20Z'
const ICON_RATIO = 0.38

const ICONS: Record<BadgeType, IconName> = {
  first_quiz: 'flag',
  perfect_5: 'star',
  streak_7: 'flame',
  streak_30: 'cafe',
  perfect_week: 'ribbon',
}

type Props = {
  type: BadgeType
  size: number
  /** Draws the badge as locked, with this fraction of its rim filled. */
  lockedFraction?: number
}

export function BadgeArtwork({ type, size, lockedFraction }: Props): ReactElement {
  const colors = useColors()
  const isLocked = lockedFraction !== undefined
  const fill = isLocked ? colors.cardMuted : colors.brand
  const rim = { d: INNER_HEXAGON, fill: 'none', strokeLinejoin: 'round' } as const
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        <Path d={OUTER_HEXAGON} fill={fill} stroke={fill} strokeWidth={6} strokeLinejoin="round" />
        {!isLocked && <Path d={HIGHLIGHT} fill={artworkColors.white} fillOpacity={0.14} />}
        <Path {...rim} stroke={isLocked ? colors.divider : artworkColors.sunrise} strokeWidth={2} />
        {isLocked && lockedFraction > 0 && (
          <Path
            {...rim}
            stroke={colors.brand}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={[INNER_PERIMETER * lockedFraction, INNER_PERIMETER]}
          />
        )}
      </Svg>
      <Icon
        name={ICONS[type]}
        size={Math.round(size * ICON_RATIO)}
        color={isLocked ? 'textSecondary' : 'onPrimary'}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } })
