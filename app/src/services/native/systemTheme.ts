import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'

import type { SystemTheme } from '../types'

export const nativeSystemTheme: SystemTheme = {
  apply(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference)
    void setBackgroundColorAsync(backgroundColor)
  },
}
