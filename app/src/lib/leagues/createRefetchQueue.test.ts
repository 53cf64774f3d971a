import { QueryObserver } from '@tanstack/react-query'

import { createQueryClient } from '@/lib/network/createQueryClient'

import { createRefetchQueue } from './createRefetchQueue'

const RESPONSE_DELAY_MS = 2_500

/** Starts a slow query whose data is the server's revision at the start of the request. */
function startSlowQuery() {
  jest.useFakeTimers()
  let revision = 0
  const queryClient = createQueryClient()
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, revision)),
  )
  new QueryObserver(queryClient, { queryKey: ['revision'], queryFn }).subscribe(() => {})
  const queueRefetch = createRefetchQueue(queryClient, ['revision'])

  async function signalChanges(count, intervalMs) {
    for (let index = 0; index < count; index += 1) {
      revision += 1
      void queueRefetch()
      await jest.advanceTimersByTimeAsync(intervalMs)
    }
  }

  return { queryFn, signalChanges, getRevision: () => queryClient.getQueryData(['revision']) }
}

test('calls during one request share one later request', async () => {
  const { queryFn, signalChanges } = startSlowQuery()

  await signalChanges(50, 10)
  await jest.runAllTimersAsync()

  expect(queryFn).toHaveBeenCalledTimes(2)
})

test('data keeps arriving while changes come faster than responses', async () => {
  const { signalChanges, getRevision } = startSlowQuery()

  await signalChanges(11, 1_000)

  // The latest finished request started at 7.5 s, after the eighth change.
  expect(getRevision()).toBe(8)
})

test('the last change of a burst is fetched', async () => {
  const { signalChanges, getRevision } = startSlowQuery()

  await signalChanges(12, 1_000)
  await jest.runAllTimersAsync()

  expect(getRevision()).toBe(12)
})
