import { captureRef } from 'react-native-view-shot'

import type { Sharing } from '@/services/types'

/** Shows shared text in a dialog, and downloads a shared image. */
export const previewSharing: Sharing = {
  shareText: async (text) => window.alert(text),
  async shareViewAsImage(view) {
    const link = document.createElement('a')
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' })
    link.download = 'first-chai.png'
    link.click()
  },
  copyText: (text) => navigator.clipboard.writeText(text),
}
