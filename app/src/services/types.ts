import type { View } from 'react-native'

export type Unsubscribe = () => void

export type Accessibility = {
  isScreenReaderEnabled: () => Promise<boolean>
  onScreenReaderChange: (listener: (isEnabled: boolean) => void) => Unsubscribe
  announce: (message: string) => void
  getFontScale: () => number
}

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getNow: () => number
}

export type Haptics = {
  playSuccess: () => void
  playError: () => void
  playSelection: () => void
}

export type Links = {
  openInAppBrowser: (url: string) => Promise<void>
  /** Hands the URL to the app that the system associates with it. */
  openExternalApp: (url: string) => Promise<void>
  openSystemSettings: () => Promise<void>
}

export type NetworkState = { isConnected: boolean; isWifi: boolean }

export type Network = {
  getState: () => Promise<NetworkState>
  onChange: (listener: (state: NetworkState) => void) => Unsubscribe
}

export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
}

export type Sharing = {
  shareText: (text: string) => Promise<void>
  shareViewAsImage: (view: View) => Promise<void>
  copyText: (text: string) => Promise<void>
}

export type ThemePreference = 'system' | 'light' | 'dark'

export type SystemTheme = {
  /** Themes what the system draws for the app: the keyboard, share sheets and the root view. */
  apply: (preference: ThemePreference, backgroundColor: string) => void
}
