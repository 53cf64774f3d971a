import { Platform, type TextStyle } from 'react-native'

/**
 * iOS knows an embedded font by its PostScript name, and Android by its file name. Never set
 * fontWeight beside these: Android then falls back to the system font.
 */
export const fontFamilies = {
  regular: Platform.select({ ios: 'Inter-Regular', default: 'Inter_400Regular' }),
  medium: Platform.select({ ios: 'Inter-Medium', default: 'Inter_500Medium' }),
  semibold: Platform.select({ ios: 'Inter-SemiBold', default: 'Inter_600SemiBold' }),
  extrabold: Platform.select({ ios: 'Inter-ExtraBold', default: 'Inter_800ExtraBold' }),
}

const { regular, medium, semibold, extrabold } = fontFamilies

export const typography = {
  screenTitle: { fontFamily: extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  headline: { fontFamily: extrabold, fontSize: 28, lineHeight: 33, letterSpacing: -0.7 },
  sectionTitle: { fontFamily: extrabold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  tileTitle: { fontFamily: extrabold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  cardTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  reading: { fontFamily: regular, fontSize: 17, lineHeight: 27 },
  control: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
