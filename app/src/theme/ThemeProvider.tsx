import { createConfig, useStyled } from '@gluestack-style/react'
// The package root would bundle and evaluate about 1 MB of components that the app does not use.
import { GluestackUIStyledProvider } from '@gluestack-ui/themed/build/components/Provider'
import type { ReactElement, ReactNode } from 'react'

import { type Colors, darkColors, lightColors } from './colors'

export type ColorMode = 'light' | 'dark'

const configs = {
  light: createConfig({ aliases: {}, tokens: { colors: lightColors, opacity: { glow: 0.42 } } }),
  dark: createConfig({ aliases: {}, tokens: { colors: darkColors, opacity: { glow: 0.2 } } }),
}

type Props = { colorMode: ColorMode; children: ReactNode }

export function ThemeProvider({ colorMode, children }: Props): ReactElement {
  return (
    <GluestackUIStyledProvider config={configs[colorMode]} colorMode={colorMode}>
      {children}
    </GluestackUIStyledProvider>
  )
}

export function useColors(): Colors {
  return useStyled().config.tokens.colors
}

export function useGlowOpacity(): number {
  return useStyled().config.tokens.opacity.glow
}
