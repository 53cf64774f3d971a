import {
  focusManager,
  onlineManager,
  QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query'

import { isRefusal } from '@/api/ApiError'

const MAX_RETRY_COUNT = 1

/** Options that both useQuery and the QueryClient's methods accept. */
export type QueryDefinition<Data> = UseQueryOptions<Data> & { queryFn: () => Promise<Data> }

function shouldRetry(failureCount: number, error: Error): boolean {
  // React Query pauses a retry until the app is in the foreground, which would stall a background task.
  const canRetryNow = onlineManager.isOnline() && focusManager.isFocused()
  return canRetryNow && failureCount < MAX_RETRY_COUNT && !isRefusal(error)
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Stored queries must outlive their screens, or the next save would drop them.
        gcTime: Infinity,
        staleTime: 30_000,
        // Requests fail while offline instead of pausing, so screens can explain and offer a retry.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  })
}
