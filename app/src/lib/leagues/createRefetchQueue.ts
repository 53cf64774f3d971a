import type { QueryClient, QueryKey } from '@tanstack/react-query'

/**
 * Returns a function that queues a refetch. It never cancels the request in flight, or a burst of
 * calls would let none finish. That response may predate the calls, so one more request follows it.
 */
export function createRefetchQueue(
  queryClient: QueryClient,
  queryKey: QueryKey,
): () => Promise<void> {
  let isQueued = false

  function startOrJoinFetch(): Promise<void> {
    return queryClient.refetchQueries({ queryKey }, { cancelRefetch: false })
  }

  return async () => {
    if (isQueued) return
    if (queryClient.isFetching({ queryKey }) > 0) {
      isQueued = true
      await startOrJoinFetch()
      isQueued = false
    }
    await startOrJoinFetch()
  }
}
