import { act, screen } from '@testing-library/react-native'

import { useAccountStore } from '@/lib/account/accountStore'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile, serveNicknameChanges } from '@test/factories/account'
import { serveEditions, TODAY } from '@test/factories/editions'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { enterText, pressControl, SETTLE_DELAY_MS } from '@test/userActions'

let runtime

beforeEach(() => {
  useAccountStore.reset()
  runtime = createTestRuntime()
  runtime.services.push.state.permission = 'requestable'
  serveEditions(runtime.server)
  serveNicknameChanges(runtime.server)
})

async function submitNickname(nickname) {
  await enterText('Nickname', nickname)
  await pressControl('Continue')
}

async function completeOnboarding(nickname = 'प्रिया') {
  await submitNickname(nickname)
  await pressControl('Continue')
  await pressControl('Continue')
  await advanceTime(SETTLE_DELAY_MS)
}

async function completeOnboardingOfflineThenReconnect(nickname) {
  runtime.services.network.setState({ isConnected: false })
  runtime.server.onPut('/users/me').networkError()
  await renderApp(runtime)
  await completeOnboarding(nickname)
  runtime.server.resetHistory()
  serveNicknameChanges(runtime.server)
  act(() => runtime.services.network.setState({ isConnected: true }))
  await advanceTime(SETTLE_DELAY_MS)
}

async function submitRecoveryCode(code) {
  await pressControl('I have a recovery code')
  await enterText('Recovery code', code)
  await pressControl('Move to this phone')
}

test('leads to Today', async () => {
  await renderApp(runtime)
  await completeOnboarding()
  expect(screen.getByText('Headline 1')).toBeOnTheScreen()
})

test('is not shown at the next launch', async () => {
  await renderApp(runtime)
  await completeOnboarding()
  await renderApp(await quitApp(runtime))
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen()
})

test.each([`/editions/${TODAY}/stories/${TODAY}-02`, '/join/K7MQ4X'])(
  'continues to the link %s that opened the app',
  async (url) => {
    const router = await renderApp(runtime, url)
    await completeOnboarding()
    expect(screen.queryByText('Step 3 of 3')).toBeNull()
    expect(router.getPathname()).toBe(url)
  },
)

test('refuses an invalid nickname without asking the server', async () => {
  await renderApp(runtime)
  await submitNickname('a-b')
  expect(screen.getByText('Use only letters, digits, spaces and underscores')).toBeOnTheScreen()
  expect(runtime.server.history.put).toHaveLength(0)
})

test.each(['a', 'rude_word'])('accepts a correction after refusing %j', async (nickname) => {
  await renderApp(runtime)
  await submitNickname(nickname)
  await submitNickname('Harshit')
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
})

test('shows the server’s refusal beside the field', async () => {
  await renderApp(runtime)
  await submitNickname('rude_word')
  expect(screen.getByText('Choose a nickname without offensive words')).toBeOnTheScreen()
})

test('continues when the nickname check times out', async () => {
  runtime.server.onPut('/users/me').timeout()
  await renderApp(runtime)
  await submitNickname('Harshit')
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
})

test('sends a nickname chosen offline on reconnect', async () => {
  await completeOnboardingOfflineThenReconnect(' Nifty  Fifty ')
  expect(runtime.server.history.put.map(({ data }) => JSON.parse(data))).toEqual([
    { nickname: 'Nifty Fifty' },
  ])
})

test('asks for another nickname when the server refuses the one chosen offline', async () => {
  await completeOnboardingOfflineThenReconnect('rude_word')
  expect(screen.getByRole('heading', { name: 'Choose another nickname' })).toBeOnTheScreen()
})

test('going back keeps the nickname', async () => {
  await renderApp(runtime)
  await submitNickname('Harshit')
  await pressControl('Back')
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Harshit')
})

test('hides an unticked section', async () => {
  await renderApp(runtime)
  await submitNickname('Harshit')
  await pressControl('Stock Market', 'checkbox')
  expect(usePreferencesStore.getState().hiddenSections).toEqual(['stock_market'])
})

test('sets a suggested reminder time with one tap', async () => {
  await renderApp(runtime)
  await submitNickname('Harshit')
  await pressControl('Continue')
  await pressControl('7:30 am', 'radio')
  expect(usePreferencesStore.getState().reminderTime).toBe('07:30')
})

test('gives the reason before it asks for permission', async () => {
  await renderApp(runtime)
  await submitNickname('Harshit')
  await pressControl('Continue')
  expect(screen.getByText(/We use them only for these reminders/)).toBeOnTheScreen()
  expect(runtime.services.push.state.promptCount).toBe(0)

  await pressControl('Continue')
  await advanceTime(SETTLE_DELAY_MS)
  expect(runtime.services.push.state.promptCount).toBe(1)
})

test('finishes when the permission is denied', async () => {
  runtime.services.push.state.promptResult = 'denied'
  await renderApp(runtime)
  await completeOnboarding()
  expect(screen.getByText('Headline 1')).toBeOnTheScreen()
})

test('a recovery code supplies the nickname', async () => {
  runtime.server.onPost('/users/recover').reply(200, createProfile({ nickname: 'Ananya' }))
  await renderApp(runtime)
  await submitRecoveryCode('abcd efgh jklm 2345')
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen()
  expect(useAccountStore.getState().nickname).toBe('Ananya')
})

test('a refused recovery code stays in the field, with the reason', async () => {
  runtime.server
    .onPost('/users/recover')
    .reply(404, { code: 'RECOVERY_CODE_NOT_FOUND', message: 'No match' })
  await renderApp(runtime)
  await submitRecoveryCode('ABCD-EFGH-JKLM-2345')
  expect(screen.getByText('No match')).toBeOnTheScreen()
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('ABCD-EFGH-JKLM-2345')
})
