import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'

import { type ColorName, type TextVariant, typography, useColors } from '@/theme'

export const MAX_FONT_SCALE = 2
const CAPPED_FONT_SCALE = 1.2

type Props = TextProps & {
  variant?: TextVariant
  color?: ColorName
  /** Gives digits equal widths, for figures. */
  isTabular?: boolean
  isCentered?: boolean
  /** Limits enlargement, for text that is already large or sits in a fixed shape. */
  isScaleCapped?: boolean
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isTabular = false,
  isCentered = false,
  isScaleCapped = false,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? CAPPED_FONT_SCALE : MAX_FONT_SCALE}
      testID={isScaleCapped ? 'scale-capped-text' : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})
