import { useAccountStore } from '@/lib/account/accountStore'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { createProfile } from '@test/factories/account'
import { createEdition, TODAY, YESTERDAY } from '@test/factories/editions'
import { createEarlyMorningRuntime, parseIstTime } from '@test/factories/notifications'

import { notificationsFeature } from './feature'
import { syncNotifications } from './sync'

const TOMORROW = '2027-01-09'

let runtime
let push
let stopFeature

beforeEach(async () => {
  runtime = createEarlyMorningRuntime()
  push = runtime.services.push
  stopFeature = notificationsFeature.start(runtime)
  await jest.advanceTimersByTimeAsync(0)
})

afterEach(() => stopFeature())

async function setPreferences(changes) {
  usePreferencesStore.setState(changes)
  await jest.advanceTimersByTimeAsync(0)
}

async function setQueryData(queryKey, data) {
  runtime.queryClient.setQueryData(queryKey, data)
  await jest.advanceTimersByTimeAsync(0)
}

test.each([
  ['morning', '07:00'],
  ['teaser', '19:00'],
])('schedules a %s notification at %s IST for today and the next 7 days', (type, time) => {
  const expectedTimes = ['08', '09', '10', '11', '12', '13', '14', '15'].map((day) =>
    parseIstTime(time, `2027-01-${day}`),
  )
  expect(push.listScheduled(type).map((notification) => notification.time)).toEqual(expectedTimes)
})

test('a repeated sync changes nothing', async () => {
  const expectedNotifications = push.listScheduled('morning')
  await syncNotifications(runtime)
  expect(push.listScheduled('morning')).toEqual(expectedNotifications)
})

test('a new edition puts its sharpest headline in today’s reminder only', async () => {
  await setQueryData(['edition', TODAY], createEdition(TODAY, { sharpestStoryId: `${TODAY}-03` }))

  expect(push.listScheduled('morning').filter(({ headline }) => headline !== null)).toEqual([
    {
      time: parseIstTime('07:00'),
      headline: 'Headline 3',
      data: { type: 'morning', editionId: TODAY, storyId: `${TODAY}-03` },
    },
  ])
})

test('never uses yesterday’s headline', async () => {
  await setQueryData(['edition', YESTERDAY], createEdition(YESTERDAY))
  await syncNotifications(runtime)
  expect(push.listScheduled('morning')[0].headline).toBeNull()
})

test('a new reminder time moves today’s reminder', async () => {
  await setPreferences({ reminderTime: '07:30' })
  expect(push.listScheduled('morning')[0].time).toBe(parseIstTime('07:30'))
})

test('a reminder time that has passed starts tomorrow', async () => {
  await setPreferences({ reminderTime: '06:00' })
  expect(push.listScheduled('morning')[0].time).toBe(parseIstTime('06:00', TOMORROW))
})

test('a later time does not repeat a reminder that was already due', async () => {
  jest.setSystemTime(parseIstTime('07:05'))
  await setPreferences({ reminderTime: '08:00' })

  const [today, tomorrow] = push.listScheduled('morning')
  expect([today.time, tomorrow.time]).toEqual([
    parseIstTime('07:00'),
    parseIstTime('08:00', TOMORROW),
  ])
})

test('playing the quiz cancels only today’s teaser', async () => {
  const attempt = { date: TODAY, answers: [0, 0, 0, 0, 0], score: 3, newBadges: [] }
  await setQueryData(['profile'], createProfile({ recentAttempts: [attempt] }))
  expect(push.listScheduled('teaser')[0].time).toBe(parseIstTime('19:00', TOMORROW))
})

test('turning the teaser off cancels every teaser', async () => {
  await setPreferences({ eveningTeaser: false })
  expect(push.listScheduled('teaser')).toEqual([])
})

test('a denied permission cancels the reminders', async () => {
  push.state.permission = 'denied'
  await syncNotifications(runtime)
  expect(push.listScheduled('morning')).toEqual([])
})

test('a revoked device cancels the reminders', async () => {
  useAccountStore.setState({ isRevoked: true })
  await jest.advanceTimersByTimeAsync(0)
  expect(push.listScheduled('morning')).toEqual([])
})
