import { QueryObserver } from '@tanstack/react-query'

import { createTestRuntime } from '@test/createTestRuntime'
import {
  createEdition,
  createEditionSummary,
  serveEditions,
  TODAY,
  YESTERDAY,
} from '@test/factories/editions'
import { createWeekOfEditions } from '@test/factories/reading'

import { syncRecentEditions } from './offlineSync'
import { defineEditionQuery } from './queries'

const OLDEST_ID = '2027-01-02'
const TOMORROW = '2027-01-09'

let runtime

beforeEach(() => {
  runtime = createTestRuntime()
  serveEditions(runtime.server, createWeekOfEditions())
  runtime.server.onGet(/^\/quizzes\//).reply(200, { questions: [] })
})

async function listSyncRequests() {
  runtime.server.resetHistory()
  await syncRecentEditions(runtime)
  return runtime.server.history.get.map((request) => request.url)
}

async function listStoredIds(keyPrefix) {
  await runtime.queryStorage.save()
  const { queryClient, queryStorage } = createTestRuntime()
  await queryStorage.restore()
  return queryClient.getQueriesData({ queryKey: [keyPrefix] }).map(([queryKey]) => queryKey[1])
}

test('stores the latest seven editions', async () => {
  await syncRecentEditions(runtime)

  expect(await listStoredIds('edition')).toEqual(createWeekOfEditions().map(({ id }) => id))
})

test('stores the quiz of each edition', async () => {
  await syncRecentEditions(runtime)

  expect(await listStoredIds('quiz')).toEqual(createWeekOfEditions().map(({ quizId }) => quizId))
})

test('requests no quiz for an edition without one', async () => {
  serveEditions(runtime.server, [createEdition(TODAY, { quizId: null })])

  expect(await listSyncRequests()).toEqual(['/editions/latest', '/editions', `/editions/${TODAY}`])
})

test('refetches only an edition whose revision changed', async () => {
  await syncRecentEditions(runtime)
  runtime.server
    .onGet('/editions')
    .reply(200, [createEditionSummary(TODAY), createEditionSummary(YESTERDAY, { revision: '1' })])

  expect(await listSyncRequests()).toEqual([
    '/editions',
    `/editions/${YESTERDAY}`,
    `/quizzes/quiz-${YESTERDAY}`,
  ])
})

test('refetches a revised edition after the phone’s clock is set back', async () => {
  await syncRecentEditions(runtime)
  runtime.server.onGet('/editions').reply(200, [createEditionSummary(TODAY, { revision: '1' })])

  jest.setSystemTime(Date.now() - 60_000)

  expect(await listSyncRequests()).toEqual([
    '/editions',
    `/editions/${TODAY}`,
    `/quizzes/quiz-${TODAY}`,
  ])
})

test('retries only the edition that failed in the previous sync', async () => {
  runtime.server.onGet(`/editions/${YESTERDAY}`).networkError()
  await Promise.all([syncRecentEditions(runtime), jest.advanceTimersByTimeAsync(5_000)])
  serveEditions(runtime.server, createWeekOfEditions())

  expect(await listSyncRequests()).toEqual([
    '/editions',
    `/editions/${YESTERDAY}`,
    `/quizzes/quiz-${YESTERDAY}`,
  ])
})

test.each([
  ['edition', OLDEST_ID],
  ['quiz', `quiz-${OLDEST_ID}`],
])('drops the %s that is no longer among the latest seven', async (keyPrefix, droppedId) => {
  await syncRecentEditions(runtime)
  serveEditions(runtime.server, createWeekOfEditions(TOMORROW))

  await syncRecentEditions(runtime)

  const storedIds = await listStoredIds(keyPrefix)
  expect(storedIds).toHaveLength(7)
  expect(storedIds).not.toContain(droppedId)
})

test('keeps an older edition that a screen observes', async () => {
  await syncRecentEditions(runtime)
  new QueryObserver(runtime.queryClient, defineEditionQuery(runtime, OLDEST_ID)).subscribe(() => {})
  serveEditions(runtime.server, createWeekOfEditions(TOMORROW))

  await syncRecentEditions(runtime)

  expect(runtime.queryClient.getQueryData(['edition', OLDEST_ID])).toEqual(createEdition(OLDEST_ID))
})
