import { QueryObserver } from '@tanstack/react-query'

import { createTestRuntime } from '@test/createTestRuntime'
import {
  createLeague,
  createLeagueSummary,
  createRanking,
  LEAGUE_ID,
  LEAGUE_NOT_FOUND,
  LEAGUE_URL,
  RANKING_URL,
} from '@test/factories/leagues'

import { deleteLeague, joinLeague, renameLeague } from './actions'
import { getRankingKey, LEAGUE_LIST_KEY, refreshLeagues } from './cache'
import { defineLeagueListQuery, defineRankingQuery } from './queries'

function fetchList(runtime) {
  return runtime.queryClient.fetchQuery(defineLeagueListQuery(runtime))
}

function fetchRanking(runtime) {
  return runtime.queryClient.fetchQuery(defineRankingQuery(runtime, LEAGUE_ID))
}

function serializeCache({ queryClient }) {
  return JSON.stringify(queryClient.getQueriesData({}))
}

async function createRuntimeWithCachedLeague() {
  const runtime = createTestRuntime()
  runtime.server.onGet('/leagues').reply(200, [createLeagueSummary()])
  runtime.server.onGet(RANKING_URL).reply(200, createRanking())
  await Promise.all([fetchList(runtime), fetchRanking(runtime)])
  return runtime
}

test('LEAGUE_NOT_FOUND for the ranking evicts the league everywhere', async () => {
  const runtime = await createRuntimeWithCachedLeague()
  runtime.server.onGet(RANKING_URL).reply(404, LEAGUE_NOT_FOUND)

  await fetchRanking(runtime)

  expect(serializeCache(runtime)).not.toContain('Product team')
})

test('a list without the league evicts its ranking', async () => {
  const runtime = await createRuntimeWithCachedLeague()
  runtime.server.onGet('/leagues').reply(200, [])

  await fetchList(runtime)

  expect(runtime.queryClient.getQueryData(getRankingKey(LEAGUE_ID))).toBeUndefined()
})

test.each([
  [204, undefined],
  [404, LEAGUE_NOT_FOUND],
])('a deletion answered with %d evicts the league everywhere', async (status, body) => {
  const runtime = await createRuntimeWithCachedLeague()
  runtime.server.onDelete(LEAGUE_URL).reply(status, body)

  await deleteLeague(runtime, LEAGUE_ID)

  expect(serializeCache(runtime)).not.toContain('Product team')
})

test('rejoining clears the record of a removal', async () => {
  const runtime = createTestRuntime()
  runtime.server.onGet(RANKING_URL).reply(404, LEAGUE_NOT_FOUND)
  runtime.server.onPost('/leagues/join').reply(200, createLeague())
  await fetchRanking(runtime)

  await joinLeague(runtime, 'K7MQ4X')

  expect(runtime.queryClient.getQueryData(getRankingKey(LEAGUE_ID))).toBeUndefined()
})

test('a list request that predates a rename does not restore the old name', async () => {
  const runtime = await createRuntimeWithCachedLeague()
  runtime.server.onGet('/leagues').withDelayInMs(1_000).reply(200, [createLeagueSummary()])
  runtime.server.onPatch(LEAGUE_URL).reply(200, createLeague({ name: 'Design team' }))
  void runtime.queryClient.prefetchQuery(defineLeagueListQuery(runtime))

  await renameLeague(runtime, LEAGUE_ID, 'Design team')
  await jest.advanceTimersByTimeAsync(2_000)

  expect(runtime.queryClient.getQueryData(LEAGUE_LIST_KEY).leagues[0].name).toBe('Design team')
})

test('refreshLeagues replaces a first load that is in flight', async () => {
  const runtime = createTestRuntime()
  const { queryClient, server } = runtime
  server.onGet('/leagues').replyOnce(() => new Promise(() => {}))
  server.onGet('/leagues').replyOnce(200, [createLeagueSummary()])
  new QueryObserver(queryClient, defineLeagueListQuery(runtime)).subscribe(() => {})

  refreshLeagues(queryClient)
  await jest.advanceTimersByTimeAsync(100)

  expect(queryClient.getQueryData(LEAGUE_LIST_KEY).leagues).toEqual([createLeagueSummary()])
})
