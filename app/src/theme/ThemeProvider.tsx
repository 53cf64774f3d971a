import { createConfig, StyledProvider, useStyled } from '@gluestack-ui/themed'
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
    <StyledProvider config={configs[colorMode]} colorMode={colorMode}>
      {children}
    </StyledProvider>
  )
}

export function useColors(): Colors {
  return useStyled().config.tokens.colors
}

export function useGlowOpacity(): number {
  return useStyled().config.tokens.opacity.glow
}
