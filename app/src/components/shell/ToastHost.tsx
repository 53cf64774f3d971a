import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components/ui/Text'
import { useServices } from '@/lib/runtime/useRuntime'
import { hideToast, useToastStore } from '@/lib/toast/toastStore'
import { floatingShadow, radii, spacing, useColors } from '@/theme'

const TOAST_DURATION_MS = 3_000

export function ToastHost(): ReactElement | null {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { accessibility } = useServices()
  const toast = useToastStore((state) => state.toast)

  useEffect(() => {
    if (!toast) return
    accessibility.announce(toast.message)
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [accessibility, toast])

  if (!toast) return null
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View
        entering={FadeInUp}
        style={[styles.toast, { backgroundColor: colors.primary }]}
      >
        <Text variant="bodyStrong" color="onPrimary" isCentered>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderRadius: radii.floating,
    boxShadow: floatingShadow,
  },
})
