import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createNativePushGateway } from './pushGateway'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const TIME = Date.parse('2027-01-08T07:30:00+05:30')
const MORNING_DATA = { type: 'morning', editionId: '2027-01-08', storyId: '2027-01-08-01' }
const TEASER_DATA = { type: 'teaser', editionId: '2027-01-08' }

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

function createResponse(data) {
  return { notification: { request: { content: { data } } } }
}

function emitTap(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  listener(createResponse(data))
}

test('schedules the headline with a date trigger and the day’s identifier', async () => {
  await createNativePushGateway().scheduleMorning(TIME, 'Headline 1', MORNING_DATA)
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'morning-2027-01-08',
    content: {
      title: 'Today’s brief is ready',
      body: 'Headline 1',
      data: MORNING_DATA,
      sound: true,
    },
    trigger: { type: 'date', date: TIME, channelId: 'morning' },
  })
})

test('without a headline, does not claim that the brief is ready', async () => {
  await createNativePushGateway().scheduleMorning(TIME, null, MORNING_DATA)
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: 'Time for your first chai',
    body: 'Catch up on AI, business and the markets in a few minutes.',
  })
})

test('schedules the teaser on its own channel', async () => {
  await createNativePushGateway().scheduleEvening(TIME, TEASER_DATA)
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'teaser-2027-01-08',
    trigger: { channelId: 'teaser' },
  })
})

test('cancels a notification by its identifier', async () => {
  await createNativePushGateway().cancelNotification(TEASER_DATA)
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('teaser-2027-01-08')
})

test('creates both Android channels before it asks for permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  let channelIdsAtPrompt
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)
    return { status: 'granted' }
  })
  await createNativePushGateway().requestPermission()
  platform.restore()
  expect(channelIdsAtPrompt).toEqual(['morning', 'teaser'])
})

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('converts the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response)
  expect(await createNativePushGateway().getPermission()).toBe(expectedPermission)
})

test('returns the device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc123' })
  expect(await createNativePushGateway().registerToken()).toEqual({
    token: 'abc123',
    platform: 'ios',
  })
})

test('returns no token when registration fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'))
  expect(await createNativePushGateway().registerToken()).toBeNull()
})

test('returns no token when registration never answers', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}))
  const tokenPromise = createNativePushGateway().registerToken()
  jest.runAllTimers()
  expect(await tokenPromise).toBeNull()
})

test('shows a notification that arrives in the foreground', async () => {
  createNativePushGateway()
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true })
})

test.each([MORNING_DATA, TEASER_DATA])('reports a tap on a $type notification', (data) => {
  const handler = jest.fn()
  createNativePushGateway().onOpen(handler)
  emitTap(data)
  expect(handler.mock.calls).toEqual([[data]])
})

test.each([null, { type: 'morning' }, { type: 'other', editionId: '2027-01-08' }])(
  'ignores a tap with the data %j',
  (data) => {
    const handler = jest.fn()
    createNativePushGateway().onOpen(handler)
    emitTap(data)
    expect(handler).not.toHaveBeenCalled()
  },
)

test('reports the tap that launched the app, and clears it', () => {
  const handler = jest.fn()
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(MORNING_DATA))
  createNativePushGateway().onOpen(handler)
  expect(handler.mock.calls).toEqual([[MORNING_DATA]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})
