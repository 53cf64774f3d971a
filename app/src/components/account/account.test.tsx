import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { onNicknameChange } from '@/lib/account/accountStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { createProfile, NICKNAME_REFUSAL, serveNicknameChanges } from '@test/factories/account'
import { serveEditions } from '@test/factories/editions'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { enterText, pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const CODE = 'ABCD-EFGH-JKLM-2345'

let runtime

beforeEach(() => {
  runtime = createTestRuntime()
  serveEditions(runtime.server)
  serveNicknameChanges(runtime.server)
  runtime.server.onGet('/users/me').reply(200, createProfile())
  runtime.server.onDelete('/users/me').reply(204)
  runtime.server.onPost('/users/me/recovery-code').reply(200, { code: CODE })
})

async function renderProfile() {
  await renderApp(runtime, '/profile')
  await advanceTime(SETTLE_DELAY_MS)
}

async function saveNickname(nickname) {
  await enterText('Nickname', nickname)
  await pressControl('Save nickname')
}

async function readStorageAfterQuit() {
  await quitApp(runtime)
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

describe('changing the nickname', () => {
  beforeEach(async () => {
    await renderProfile()
    await pressControl(/nickname/)
  })

  test('shows the new nickname', async () => {
    await saveNickname('Kshitij')
    expect(screen.getByRole('heading', { name: 'Kshitij' })).toBeOnTheScreen()
  })

  test('shows a refusal in the same sheet', async () => {
    await saveNickname('rude_word')
    expect(screen.getByText(NICKNAME_REFUSAL.message)).toBeOnTheScreen()
    expect(screen.queryByText('Choose another nickname')).toBeNull()
  })

  test('can be retried unchanged after a network failure', async () => {
    runtime.server.onPut('/users/me').networkError()
    await saveNickname('Kshitij')
    serveNicknameChanges(runtime.server)
    await pressControl('Save nickname')
    expect(screen.getByRole('heading', { name: 'Kshitij' })).toBeOnTheScreen()
  })
})

describe('INVALID_NICKNAME from any request', () => {
  beforeEach(async () => {
    runtime.server.onGet('/users/me').reply(422, NICKNAME_REFUSAL)
    await renderProfile()
  })

  test('asks for another nickname', () => {
    expect(screen.getByText(/We can’t use “early_bird”/)).toBeOnTheScreen()
  })

  test('notifies listeners once another nickname is accepted', async () => {
    const listener = jest.fn()
    const unsubscribe = onNicknameChange(listener)
    await saveNickname('rude_word')
    await saveNickname('Kshitij')
    unsubscribe()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('can be dismissed', async () => {
    await pressControl('Close')
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen()
  })
})

describe('the recovery code', () => {
  beforeEach(async () => {
    await renderProfile()
    await pressControl('Recovery code')
    await pressControl('Get my code')
  })

  test('is spelled out for screen readers', () => {
    expect(screen.getByLabelText('A B C D, E F G H, J K L M, 2 3 4 5')).toBeOnTheScreen()
  })

  test('can be copied', async () => {
    await pressControl('Copy code')
    expect(runtime.services.sharing.copyText).toHaveBeenCalledWith(CODE)
  })

  test('is shown again when the sheet was closed without confirmation', async () => {
    await pressControl('Close')
    await pressControl('Recovery code')
    expect(screen.getByText(/ABCD/)).toBeOnTheScreen()
  })

  test('is replaced by the offer of a new one after confirmation', async () => {
    await pressControl('I’ve saved it')
    await pressControl('Recovery code')
    expect(screen.queryByText(/ABCD/)).toBeNull()
    expect(screen.getByText(/Your current code stops working/)).toBeOnTheScreen()
  })

  test('is not written to storage', async () => {
    expect(await readStorageAfterQuit()).not.toContain('ABCD')
  })
})

describe('DEVICE_REVOKED from any request', () => {
  beforeEach(async () => {
    runtime.server.onGet('/users/me').reply(401, { code: 'DEVICE_REVOKED', message: 'Moved' })
    await renderProfile()
  })

  test('is still explained after a restart', async () => {
    await renderApp(await quitApp(runtime))
    expect(screen.getByText('You’ve moved to another phone')).toBeOnTheScreen()
  })

  test('a fresh start returns to onboarding as a new device', async () => {
    const revokedId = await runtime.deviceIdentity.getId()
    await pressControl('Start afresh')
    expect(screen.getByRole('button', { name: 'I have a recovery code' })).toBeOnTheScreen()
    expect(await runtime.deviceIdentity.getId()).not.toBe(revokedId)
  })
})

describe('deleting data', () => {
  beforeEach(async () => {
    await renderProfile()
    await pressControl('Settings')
    await pressControl('Delete my data')
  })

  test('returns to onboarding as a new device', async () => {
    const deletedId = await runtime.deviceIdentity.getId()
    await pressControl('Delete everything')
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
    expect(await runtime.deviceIdentity.getId()).not.toBe(deletedId)
  })

  test('leaves no nickname or edition in storage', async () => {
    await pressControl('Delete everything')
    expect(await readStorageAfterQuit()).not.toMatch(/early_bird|Headline 1/)
  })

  test('cancels local reminders', async () => {
    await pressControl('Delete everything')
    expect(runtime.services.push.listScheduled('morning')).toEqual([])
  })

  test('keeps the phone’s data when the server does not confirm', async () => {
    runtime.server.onDelete('/users/me').networkError()
    await pressControl('Delete everything')
    expect(screen.getByText(/We can’t reach First Chai/)).toBeOnTheScreen()
    expect(await readStorageAfterQuit()).toContain('early_bird')
  })

  test('announces a failure to screen readers', async () => {
    runtime.server.onDelete('/users/me').networkError()
    await pressControl('Delete everything')
    expect(runtime.services.accessibility.announce).toHaveBeenLastCalledWith(
      'We can’t reach First Chai. Check your connection and try again.',
    )
  })

  test('resumes requests after a failure', async () => {
    runtime.server.onDelete('/users/me').networkError()
    await pressControl('Delete everything')
    expect((await runtime.api.get('/users/me')).status).toBe(200)
  })

  test('waits for a request in flight', async () => {
    runtime.server.onGet('/users/me').withDelayInMs(2_000).reply(200, createProfile())
    void runtime.api.get('/users/me')
    await advanceTime()
    await pressControl('Delete everything')
    expect(runtime.server.history.delete).toHaveLength(0)

    await advanceTime(2_000)
    expect(runtime.server.history.delete).toHaveLength(1)
  })

  test('sends no other request meanwhile', async () => {
    runtime.server.onDelete('/users/me').withDelayInMs(2_000).reply(204)
    await pressControl('Delete everything')
    await expect(runtime.api.get('/users/me')).rejects.toThrow('was made while suspended')
    await advanceTime(2_000)
  })
})
