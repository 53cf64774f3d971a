import { openSettings, openURL } from 'expo-linking'
import { openBrowserAsync } from 'expo-web-browser'

import type { Links } from '../types'

export const nativeLinks: Links = {
  async openInAppBrowser(url) {
    await openBrowserAsync(url)
  },
  async openExternalApp(url) {
    await openURL(url)
  },
  openSystemSettings: openSettings,
}
