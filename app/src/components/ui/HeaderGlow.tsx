import { type ReactElement, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg'

import { artworkColors, useGlowOpacity } from '@/theme'

const HEIGHT = 340

const SPOTS = [
  { color: artworkColors.violet, cx: 20, cy: 50, rx: 250, ry: 230 },
  { color: artworkColors.sunrise, cx: 370, cy: 20, rx: 230, ry: 210 },
  { color: artworkColors.pink, cx: 210, cy: 160, rx: 220, ry: 175 },
]

export function HeaderGlow(): ReactElement {
  const idPrefix = useId()
  const opacity = useGlowOpacity()
  return (
    <View style={styles.container} aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 390 ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          {SPOTS.map(({ color }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {SPOTS.map(({ color, ...geometry }, index) => (
          <Ellipse key={color} {...geometry} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
})
