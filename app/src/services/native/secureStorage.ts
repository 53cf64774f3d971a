import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store'

import type { SecureStorage } from '../types'

// The background task reads the device id while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK }

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
}
