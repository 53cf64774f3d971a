import type { Services } from '@/services'

import { createPushFake } from '../push-fake'
import { createPreviewAudioPlayer } from './audioPlayer'
import { installPreviewClock } from './clock'
import { createPreviewEpisodeFiles } from './episodeFiles'
import { previewNetwork } from './network'
import { getPreviewOptions } from './options'
import { previewSharing } from './sharing'

function doNothing(): void {}

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener')
}

export function createPreviewServices(): Services {
  return {
    apiBaseUrl: getPreviewOptions().apiBaseUrl,
    accessibility: {
      isScreenReaderEnabled: async () => getPreviewOptions().isScreenReaderEnabled,
      onScreenReaderChange: () => doNothing,
      announce: doNothing,
      getFontScale: () => getPreviewOptions().fontScale,
    },
    audioPlayer: createPreviewAudioPlayer(),
    clock: installPreviewClock(),
    episodeFiles: createPreviewEpisodeFiles(),
    haptics: { playSuccess: doNothing, playError: doNothing, playSelection: doNothing },
    links: {
      openInAppBrowser: openInNewTab,
      openExternalApp: openInNewTab,
      openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    },
    network: previewNetwork,
    push: createPushFake(),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    sharing: previewSharing,
    systemTheme: {
      apply(_preference, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor
      },
    },
  }
}
