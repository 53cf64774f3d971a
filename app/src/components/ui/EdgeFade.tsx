import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { type ColorName, spacing, useColors } from '@/theme'

const TRANSPARENT_ALPHA = '00'

const GRADIENT_AXES = {
  left: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
  right: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  bottom: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
}

type Props = { edge: keyof typeof GRADIENT_AXES; color: ColorName }

/** Fades scrolling content into `color` along one edge of the parent view. */
export function EdgeFade({ edge, color }: Props): ReactElement {
  const opaqueColor = useColors()[color]
  return (
    <LinearGradient
      {...GRADIENT_AXES[edge]}
      colors={[opaqueColor + TRANSPARENT_ALPHA, opaqueColor]}
      style={[styles.fade, styles[edge]]}
    />
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  left: { top: 0, left: 0, width: spacing.lg },
  right: { top: 0, right: 0, width: spacing.lg },
  bottom: { left: 0, right: 0, height: spacing.lg },
})
