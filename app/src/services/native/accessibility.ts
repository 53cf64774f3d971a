import { AccessibilityInfo, PixelRatio } from 'react-native'

import type { Accessibility } from '../types'

export const nativeAccessibility: Accessibility = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  onScreenReaderChange(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
    return () => subscription.remove()
  },
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  getFontScale: () => PixelRatio.getFontScale(),
}
