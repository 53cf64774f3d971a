import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'

import { useAccountStore } from '@/lib/account/accountStore'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { darkColors } from '@/theme'
import { createTestRuntime } from '@test/createTestRuntime'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'

test('an unknown link shows the not-found screen, which leads to Today', async () => {
  const router = await renderApp(createTestRuntime(), '/unknown/link')

  fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }))
  await advanceTime()

  expect(router.getPathname()).toBe('/')
})

test('a launch applies the stored theme and no other', async () => {
  const runtime = createTestRuntime()
  usePreferencesStore.setState({ theme: 'dark' })
  await renderApp(runtime)
  const nextRuntime = await quitApp(runtime)
  runtime.services.systemTheme.apply.mockClear()

  await renderApp(nextRuntime)

  expect(runtime.services.systemTheme.apply.mock.calls).toEqual([['dark', darkColors.background]])
})

test('an unreadable query cache leaves the account and device id intact', async () => {
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation()
  const errorSpy = jest.spyOn(console, 'error').mockImplementation()
  const runtime = createTestRuntime()
  await renderApp(runtime)
  const nextRuntime = await quitApp(runtime)
  await AsyncStorage.setItem('firstchai.queries', '{"truncated')

  await renderApp(nextRuntime)

  expect(useAccountStore.getState().nickname).toBe('early_bird')
  expect(await nextRuntime.deviceIdentity.getId()).toBe(await runtime.deviceIdentity.getId())
  warningSpy.mockRestore()
  errorSpy.mockRestore()
})
