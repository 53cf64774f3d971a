import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import type { Feature } from '@/lib/runtime/types'

import { useAccountStore } from './accountStore'
import { sendPendingNickname } from './nickname'

export const accountFeature: Feature = {
  stores: [useAccountStore],
  start(runtime) {
    void sendPendingNickname(runtime)
    return onForegroundOrReconnect(() => void sendPendingNickname(runtime))
  },
}
