import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'

import type { Haptics } from '../types'

export const nativeHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
  playSelection: () => void selectionAsync(),
}
