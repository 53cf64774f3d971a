import { getNetworkStateAsync } from 'expo-network'

import { nativeNetwork } from './network'

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}))

test.each([
  [
    { type: 'WIFI', isConnected: true },
    { isConnected: true, isWifi: true },
  ],
  [
    { type: 'CELLULAR', isConnected: true },
    { isConnected: true, isWifi: false },
  ],
  [
    { type: 'NONE', isConnected: false },
    { isConnected: false, isWifi: false },
  ],
  [{}, { isConnected: true, isWifi: false }],
])('converts the native state %j to %j', async (nativeState, expected) => {
  getNetworkStateAsync.mockResolvedValue(nativeState)
  expect(await nativeNetwork.getState()).toEqual(expected)
})
