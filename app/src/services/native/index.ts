import type { Services } from '..'
import { nativeAccessibility } from './accessibility'
import { createNativeAudioPlayer } from './audioPlayer'
import { createNativeEpisodeFiles } from './episodeFiles'
import { nativeHaptics } from './haptics'
import { nativeLinks } from './links'
import { nativeNetwork } from './network'
import { createNativePushGateway } from './pushGateway'
import { nativeSecureStorage } from './secureStorage'
import { nativeSharing } from './sharing'
import { nativeSystemTheme } from './systemTheme'

export function createNativeServices(): Services {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built')
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    accessibility: nativeAccessibility,
    audioPlayer: createNativeAudioPlayer(),
    clock: { getNow: Date.now },
    episodeFiles: createNativeEpisodeFiles(),
    haptics: nativeHaptics,
    links: nativeLinks,
    network: nativeNetwork,
    push: createNativePushGateway(),
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    systemTheme: nativeSystemTheme,
  }
}
