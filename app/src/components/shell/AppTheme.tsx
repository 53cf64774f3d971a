import { hide as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { useServices } from '@/lib/runtime/useRuntime'
import { darkColors, lightColors, ThemeProvider } from '@/theme'

/** Applies the reader's theme. The splash screen hides only after its first render. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const { systemTheme } = useServices()
  const preference = usePreferencesStore((preferences) => preferences.theme)
  const systemColorScheme = useColorScheme()
  const isDark = (preference === 'system' ? systemColorScheme : preference) === 'dark'
  const { background } = isDark ? darkColors : lightColors

  useEffect(() => systemTheme.apply(preference, background), [systemTheme, preference, background])
  useEffect(() => hideSplashScreen(), [])

  return (
    <ThemeProvider colorMode={isDark ? 'dark' : 'light'}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  )
}
