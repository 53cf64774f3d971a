import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { createFakeServices } from '@test/fakeServices'

import { trackConnectivity } from './connectivity'

let network

beforeEach(async () => {
  jest.useFakeTimers()
  network = createFakeServices().network
  trackConnectivity(network)
  await jest.advanceTimersByTimeAsync(0)
})

async function changeAppState(status) {
  const [, listener] = AppState.addEventListener.mock.lastCall
  listener(status)
  await jest.advanceTimersByTimeAsync(0)
}

test('a lost connection sets React Query offline', () => {
  network.setState({ isConnected: false })

  expect(onlineManager.isOnline()).toBe(false)
})

test('leaving the foreground removes focus', async () => {
  await changeAppState('background')

  expect(focusManager.isFocused()).toBe(false)
})

test('a connection that returned without an event is found on return to the foreground', async () => {
  network.setState({ isConnected: false })
  jest.spyOn(network, 'getState').mockResolvedValue({ isConnected: true, isWifi: false })

  await changeAppState('active')

  expect(onlineManager.isOnline()).toBe(true)
})
