import { focusManager } from '@tanstack/react-query'

import { trackConnectivity } from '@/lib/network/connectivity'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import { createEarlyMorningRuntime, parseIstTime } from '@test/factories/notifications'

import { notificationsFeature } from './feature'
import { syncNotifications } from './sync'

const ROUTE = '/devices/push-token'

let runtime
let push
let stopFeature

beforeEach(async () => {
  runtime = createEarlyMorningRuntime()
  push = runtime.services.push
  push.state.token = { token: 'token-1', platform: 'android' }
  runtime.server.onPost(ROUTE).reply(200, { serverDelivers: true })
  runtime.server.onDelete(ROUTE).reply(204)
  stopFeature = combineUnsubscribes([
    trackConnectivity(runtime.services.network),
    notificationsFeature.start(runtime),
  ])
  await jest.advanceTimersByTimeAsync(0)
})

afterEach(() => stopFeature())

function listRegistrations() {
  return runtime.server.history.post.map(({ data }) => JSON.parse(data))
}

function countLocalNotifications() {
  return push.listScheduled('morning').length + push.listScheduled('teaser').length
}

async function setReminderTime(reminderTime) {
  usePreferencesStore.setState({ reminderTime })
  await jest.advanceTimersByTimeAsync(0)
}

test('registers the token and the reader’s choices at launch', () => {
  expect(listRegistrations()).toEqual([
    { token: 'token-1', platform: 'android', reminderTime: '07:00', eveningTeaser: true },
  ])
})

test('schedules nothing locally when the server delivers', () => {
  expect(countLocalNotifications()).toBe(0)
})

test('does not resend a recent, unchanged registration', async () => {
  await syncNotifications(runtime)
  expect(listRegistrations()).toHaveLength(1)
})

test('sends a rotated token on return to the foreground', async () => {
  push.state.token = { token: 'token-2', platform: 'android' }
  focusManager.setFocused(true)
  await jest.advanceTimersByTimeAsync(0)
  expect(listRegistrations().map(({ token }) => token)).toEqual(['token-1', 'token-2'])
})

test('falls back to local notifications once the server has disabled the token', async () => {
  runtime.server.onPost(ROUTE).reply(200, { serverDelivers: false })
  jest.setSystemTime(parseIstTime('12:30'))
  await syncNotifications(runtime)
  expect(push.listScheduled('teaser')[0].time).toBe(parseIstTime('19:00'))
})

test('stays on the server path while offline', async () => {
  runtime.services.network.setState({ isConnected: false })
  await setReminderTime('08:00')
  expect(countLocalNotifications()).toBe(0)
})

test('sends a change made offline on reconnect', async () => {
  runtime.services.network.setState({ isConnected: false })
  await setReminderTime('08:00')
  runtime.services.network.setState({ isConnected: true })
  await jest.advanceTimersByTimeAsync(0)
  expect(listRegistrations().map(({ reminderTime }) => reminderTime)).toEqual(['07:00', '08:00'])
})

test('stays on the server path when the push service does not answer', async () => {
  push.state.token = null
  await syncNotifications(runtime)
  expect(countLocalNotifications()).toBe(0)
})

test('sends a new time with the registered token when the push service does not answer', async () => {
  push.state.token = null
  await setReminderTime('08:00')
  expect(listRegistrations()[1]).toMatchObject({ token: 'token-1', reminderTime: '08:00' })
})

test('resends the previous time after a change whose response was lost', async () => {
  runtime.server.onPost(ROUTE).timeout()
  await setReminderTime('08:00')
  await setReminderTime('07:00')
  expect(listRegistrations().map(({ reminderTime }) => reminderTime)).toEqual([
    '07:00',
    '08:00',
    '07:00',
  ])
})

test('changes made during a slow request share one later request', async () => {
  runtime.server.onPost(ROUTE).withDelayInMs(1_000).reply(200, { serverDelivers: true })
  await setReminderTime('08:00')
  await setReminderTime('08:15')
  await setReminderTime('08:30')
  await jest.advanceTimersByTimeAsync(2_000)
  expect(listRegistrations().map(({ reminderTime }) => reminderTime)).toEqual([
    '07:00',
    '08:00',
    '08:30',
  ])
})

test('withdraws the token when the permission is denied', async () => {
  push.state.permission = 'denied'
  await syncNotifications(runtime)
  expect(runtime.server.history.delete.map(({ url }) => url)).toEqual([ROUTE])
})
