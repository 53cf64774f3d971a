import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { useIsAnySheetOpen } from '@/components/ui/openSheetStore'
import { trackConnectivity } from '@/lib/network/connectivity'
import { restoreLocalData } from '@/lib/runtime/lifecycle'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { AppTheme } from './AppTheme'
import { ToastHost } from './ToastHost'
import { useAreFontsSettled } from './useAreFontsSettled'

/** Keeps the splash screen up until stored data and fonts are ready, then provides the contexts. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const runtime = useRuntime()
  const areFontsSettled = useAreFontsSettled()
  const isAnySheetOpen = useIsAnySheetOpen()
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => trackConnectivity(runtime.services.network), [runtime])

  useEffect(() => {
    void restoreLocalData(runtime).then(() => setIsRestored(true))
  }, [runtime])

  useEffect(() => {
    if (isRestored) return runtime.queryStorage.saveOnChange()
  }, [isRestored, runtime])

  if (!isRestored || !areFontsSettled) return null
  return (
    <GestureHandlerRootView style={styles.fill}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppTheme>
          <BottomSheetModalProvider>
            <View style={styles.fill} aria-hidden={isAnySheetOpen} collapsable={false}>
              {children}
            </View>
          </BottomSheetModalProvider>
          <ToastHost />
        </AppTheme>
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
