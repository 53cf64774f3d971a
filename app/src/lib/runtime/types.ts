import type { QueryClient } from '@tanstack/react-query'
import type { AxiosInstance } from 'axios'

import type { DeviceIdentity } from '@/lib/account/deviceIdentity'
import type { StoreLifecycle } from '@/lib/storage/createPersistedStore'
import type { QueryStorage } from '@/lib/storage/queryStorage'
import type { Services } from '@/services'
import type { Unsubscribe } from '@/services/types'

/** Components get it from useRuntime; code outside React takes it as a parameter. */
export type Runtime = {
  services: Services
  api: AxiosInstance
  queryClient: QueryClient
  queryStorage: QueryStorage
  deviceIdentity: DeviceIdentity
}

/** The part of a feature that lives outside its screens. */
export type Feature = {
  /** Restored before the first screen draws. */
  stores?: StoreLifecycle[]
  /** Runs from the end of onboarding, or from launch, until the reader's data is cleared. */
  start?: (runtime: Runtime) => Unsubscribe
  /** Removes what the feature keeps outside its stores, such as files. */
  clear?: (runtime: Runtime) => Promise<void>
}
