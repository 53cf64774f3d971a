import { createApiClient } from '@/api/client'
import { useAccountStore } from '@/lib/account/accountStore'
import { createDeviceIdentity } from '@/lib/account/deviceIdentity'
import { createQueryClient } from '@/lib/network/createQueryClient'
import { createQueryStorage } from '@/lib/storage/queryStorage'
import type { Services } from '@/services'

import type { Runtime } from './types'

export function createRuntime(services: Services): Runtime {
  const deviceIdentity = createDeviceIdentity(services.secureStorage)
  const queryClient = createQueryClient()

  async function getDeviceHeader(): Promise<string> {
    const deviceId = await deviceIdentity.getId()
    return `${deviceId}; nickname=${encodeURIComponent(useAccountStore.getState().nickname)}`
  }

  return {
    services,
    deviceIdentity,
    api: createApiClient({ baseUrl: services.apiBaseUrl, getDeviceHeader }),
    queryClient,
    queryStorage: createQueryStorage(queryClient),
  }
}
