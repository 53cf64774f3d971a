import { setItemAsync } from 'expo-secure-store'

import { nativeSecureStorage } from './secureStorage'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}))

test('an item stays readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('key', 'value')
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  })
})
