import { type ReactElement, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { Circle, Polyline } from 'react-native-svg'

import type { MarketClose } from '@/api/types'
import { getDirection } from '@/lib/markets/format'
import { computeSparklinePoints } from '@/lib/markets/sparkline'
import { useColors } from '@/theme'

import { DIRECTION_STYLES } from './Change'

const DOT_RADIUS = 3

type Props = { close: MarketClose; height: number; style?: StyleProp<ViewStyle> }

export function Sparkline({ close, height, style }: Props): ReactElement | null {
  const color = useColors()[DIRECTION_STYLES[getDirection(close.changePct)].color]
  const [width, setWidth] = useState(0)
  const points = computeSparklinePoints(close.recentCloses, {
    width,
    height,
    inset: DOT_RADIUS,
  })
  const lastPoint = points[points.length - 1]
  if (!lastPoint) return null
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  )
}
