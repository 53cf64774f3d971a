import { focusManager, onlineManager } from '@tanstack/react-query'

import { ApiError } from '@/api/ApiError'

import { createQueryClient } from './createQueryClient'

const TIMEOUT_ERROR = new ApiError('UNREACHABLE', 'timeout of 10000ms exceeded', null)

async function runFailingQuery(error) {
  jest.useFakeTimers()
  const queryClient = createQueryClient()
  void queryClient.prefetchQuery({ queryKey: ['key'], queryFn: () => Promise.reject(error) })
  await jest.runAllTimersAsync()
  const { status, fetchFailureCount } = queryClient.getQueryState(['key'])
  return { status, requestCount: fetchFailureCount }
}

test('a timeout is retried once', async () => {
  expect(await runFailingQuery(TIMEOUT_ERROR)).toEqual({ status: 'error', requestCount: 2 })
})

test('a refusal is not retried', async () => {
  const refusal = new ApiError('EDITION_NOT_FOUND', 'No edition', 404)
  expect(await runFailingQuery(refusal)).toEqual({ status: 'error', requestCount: 1 })
})

test('offline, a query fails without a retry', async () => {
  onlineManager.setOnline(false)
  expect(await runFailingQuery(TIMEOUT_ERROR)).toEqual({ status: 'error', requestCount: 1 })
})

test('in the background, a query fails instead of pausing', async () => {
  focusManager.setFocused(false)
  expect(await runFailingQuery(TIMEOUT_ERROR)).toEqual({ status: 'error', requestCount: 1 })
})
