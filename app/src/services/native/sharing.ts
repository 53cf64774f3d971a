import { setStringAsync } from 'expo-clipboard'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import type { Sharing } from '../types'

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareViewAsImage(view) {
    const location = await captureRef(view, { format: 'png' })
    // captureRef gives a file URI on Android and a bare path on iOS.
    const fileUri = location.startsWith('file://') ? location : `file://${location}`
    await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' })
  },
  async copyText(text) {
    await setStringAsync(text)
  },
}
