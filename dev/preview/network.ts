import type { Network, NetworkState } from '@/services/types'

import { getPreviewOptions } from './options'

function readState(): NetworkState {
  const { isAirplaneMode, isWifi } = getPreviewOptions()
  const isConnected = navigator.onLine && !isAirplaneMode
  return { isConnected, isWifi: isConnected && isWifi }
}

export const previewNetwork: Network = {
  getState: async () => readState(),
  onChange(listener) {
    const controller = new AbortController()
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(readState()), { signal: controller.signal })
    }
    return () => controller.abort()
  },
}
