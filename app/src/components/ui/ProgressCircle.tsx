import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useColors } from '@/theme'

const STROKE_WIDTH = 3

type Props = { size: number; fraction: number; children: ReactNode }

/** Draws `fraction` of a ring, clockwise from the top, around its children. */
export function ProgressCircle({ size, fraction, children }: Props): ReactElement {
  const colors = useColors()
  const center = size / 2
  const radius = center - STROKE_WIDTH / 2
  const circumference = 2 * Math.PI * radius
  const ring = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' }
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.divider} />
        <Circle
          {...ring}
          stroke={colors.brand}
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } })
