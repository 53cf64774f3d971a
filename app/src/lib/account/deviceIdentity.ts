import { randomUUID } from 'expo-crypto'

import type { SecureStorage } from '@/services/types'

const STORAGE_KEY = 'firstchai.deviceId'

export type DeviceIdentity = {
  /** Reads the secret device id from the keychain, and creates it on first use. */
  getId: () => Promise<string>
  /** Makes this phone a new device to the server. */
  replaceId: () => Promise<void>
}

export function createDeviceIdentity(secureStorage: SecureStorage): DeviceIdentity {
  // Concurrent first requests share one promise, so they cannot create different ids.
  let idPromise: Promise<string> | null = null

  async function createId(): Promise<string> {
    const id = randomUUID()
    await secureStorage.setItem(STORAGE_KEY, id)
    return id
  }

  async function readOrCreateId(): Promise<string> {
    return (await secureStorage.getItem(STORAGE_KEY)) ?? createId()
  }

  function cacheUnlessRejected(promise: Promise<string>): Promise<string> {
    idPromise = promise
    promise.catch(() => (idPromise = null))
    return promise
  }

  return {
    getId: () => idPromise ?? cacheUnlessRejected(readOrCreateId()),
    async replaceId() {
      await cacheUnlessRejected(createId())
    },
  }
}
