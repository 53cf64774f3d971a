import type { ReactElement } from 'react'
import Svg, { Circle, Rect } from 'react-native-svg'

import { useColors } from '@/theme'

const SIZE = 26
const CENTER = SIZE / 2
const RING = { cx: CENTER, cy: CENTER, r: 10.5, strokeWidth: 2.5, fill: 'none' }
const CIRCUMFERENCE = 2 * Math.PI * RING.r

/** A download's progress around a stop symbol. */
export function ProgressRing({ percent }: { percent: number }): ReactElement {
  const colors = useColors()
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...RING} stroke={colors.divider} />
      <Circle
        {...RING}
        stroke={colors.brand}
        strokeLinecap="round"
        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
      <Rect x={9} y={9} width={8} height={8} rx={1.5} fill={colors.brand} />
    </Svg>
  )
}
