import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { useAccountStore } from '@/lib/account/accountStore'
import { resetStores } from '@/lib/runtime/lifecycle'
import { RuntimeContext } from '@/lib/runtime/useRuntime'
import { hideToast } from '@/lib/toast/toastStore'

import { createTestRuntime } from './createTestRuntime'

const CACHE_SAVE_DELAY_MS = 2_000

beforeEach(() => {
  resetStores()
  hideToast()
  useAccountStore.setState({ isOnboarded: true, nickname: 'early_bird' })
})

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the real routes, as an onboarded reader unless the test changed the account store. */
export async function renderApp(runtime, initialUrl = '/') {
  const router = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  })
  await advanceTime()
  return router
}

/** Ends the app process. Returns the runtime of the next launch: same storage, empty memory. */
export async function quitApp(runtime) {
  await advanceTime(CACHE_SAVE_DELAY_MS)
  screen.unmount()
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  resetStores()
  await AsyncStorage.multiSet(storedEntries)
  return createTestRuntime({ now: Date.now(), services: runtime.services })
}
