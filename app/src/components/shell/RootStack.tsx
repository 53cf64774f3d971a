import { DefaultTheme, type NativeStackNavigationOptions, Stack, ThemeProvider } from 'expo-router'
import { type ReactElement, useEffect, useMemo } from 'react'

import { startFeatures } from '@/lib/runtime/lifecycle'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { durationsMs, useColors } from '@/theme'

// A native iOS modal would cover sheets and toasts, so these screens slide up within the stack.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.transition,
}

export function RootStack(): ReactElement {
  const runtime = useRuntime()
  const { background } = useColors()
  // The navigators draw this colour behind their screens, where a transition uncovers it.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  )
  useEffect(() => startFeatures(runtime), [runtime])

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="player" options={{ ...MODAL_OPTIONS, gestureDirection: 'vertical' }} />
        <Stack.Screen
          name="quizzes/[quizId]"
          options={{ ...MODAL_OPTIONS, gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  )
}
