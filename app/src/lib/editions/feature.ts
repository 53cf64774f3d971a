import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import type { Feature } from '@/lib/runtime/types'

import { syncRecentEditions } from './offlineSync'

export const editionsFeature: Feature = {
  start(runtime) {
    void syncRecentEditions(runtime)
    return onForegroundOrReconnect(() => void syncRecentEditions(runtime))
  },
}
