import { createContext, use } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '@/theme'

/** Inside the tabs: the height of whatever floats above the tab bar. */
export const TabOverlayHeightContext = createContext<number | null>(null)

/** The height at the bottom of the screen that content must leave free. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets()
  return use(TabOverlayHeightContext) ?? insets.bottom
}

/** The contentContainerStyle of a screen's scroll view or list. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: useBottomInset() + spacing.lg,
  }
}
