import { type NativeStackNavigationOptions, Stack } from 'expo-router'
import { type ReactElement, useEffect } from 'react'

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
  const colors = useColors()
  useEffect(() => startFeatures(runtime), [runtime])

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="player" options={{ ...MODAL_OPTIONS, gestureDirection: 'vertical' }} />
      <Stack.Screen name="quizzes/[quizId]" options={{ ...MODAL_OPTIONS, gestureEnabled: false }} />
    </Stack>
  )
}
