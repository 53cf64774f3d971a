import AsyncStorage from '@react-native-async-storage/async-storage'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { addAttempt, findAttempt } from '@/lib/quiz/attemptsStore'
import { resetStores, restoreLocalData } from '@/lib/runtime/lifecycle'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEdition, serveEditions, TODAY } from '@test/factories/editions'
import { createEarlyMorningRuntime, parseIstTime } from '@test/factories/notifications'
import { createAttempt, createResultHandler } from '@test/factories/quizzes'

import { refreshInBackground } from './backgroundRefresh'

const TASK_INTERVAL_MS = 30 * 60 * 1000

let runtime

beforeEach(() => {
  runtime = createEarlyMorningRuntime()
  serveEditions(runtime.server, [createEdition(TODAY, { quizId: null })])
})

function writeStoredReminderTime(reminderTime) {
  return AsyncStorage.setItem(
    'firstchai.preferences',
    JSON.stringify({ version: 1, state: { reminderTime } }),
  )
}

test('with no UI, schedules today’s headline at the stored reminder time', async () => {
  await writeStoredReminderTime('07:30')
  await refreshInBackground(runtime)
  expect(runtime.services.push.listScheduled('morning')[0]).toMatchObject({
    time: parseIstTime('07:30'),
    headline: 'Headline 1',
  })
})

test('sends a queued quiz attempt even when the edition cannot be fetched', async () => {
  runtime.server.onGet('/editions/latest').timeout()
  runtime.server.onPost('/attempts').reply(createResultHandler())
  addAttempt(createAttempt({ id: 'offline-attempt' }))
  await expect(refreshInBackground(runtime)).rejects.toMatchObject({ code: 'UNREACHABLE' })
  expect(findAttempt('offline-attempt').status).toBe('counted')
})

test('stores the edition for the next launch', async () => {
  await refreshInBackground(runtime)
  const nextRuntime = createTestRuntime()
  await restoreLocalData(nextRuntime)
  expect(nextRuntime.queryClient.getQueryData(['edition', TODAY]).id).toBe(TODAY)
})

test('does not overwrite a running app’s state with an older stored one', async () => {
  await restoreLocalData(runtime)
  usePreferencesStore.setState({ reminderTime: '09:00' })
  await writeStoredReminderTime('07:30')
  await refreshInBackground(runtime)
  expect(usePreferencesStore.getState().reminderTime).toBe('09:00')
})

test('still schedules the reminder, in general words, when the fetch fails', async () => {
  runtime.server.onGet('/editions/latest').networkError()
  await expect(refreshInBackground(runtime)).rejects.toMatchObject({ code: 'UNREACHABLE' })
  expect(runtime.services.push.listScheduled('morning')[0]).toMatchObject({
    time: parseIstTime('07:00'),
    headline: null,
  })
})

test('sends no request once today’s edition is on the phone', async () => {
  await refreshInBackground(runtime)
  await jest.advanceTimersByTimeAsync(TASK_INTERVAL_MS)
  runtime.server.resetHistory()
  await refreshInBackground(runtime)
  expect(runtime.server.history).toHaveLength(0)
})

test('sends no request after the reader’s data was cleared', async () => {
  resetStores()
  await refreshInBackground(runtime)
  expect(runtime.server.history).toHaveLength(0)
})

test('downloads the episode on Wi-Fi', async () => {
  runtime.services.network.setState({ isWifi: true })
  void refreshInBackground(runtime)
  await jest.advanceTimersByTimeAsync(100)
  expect(runtime.services.episodeFiles.requests.map(({ url }) => url)).toEqual([
    createEdition().audio.url,
  ])
})
