import { onlineManager, QueryClient, type UseQueryOptions } from '@tanstack/react-query'

import { isRefusal } from '@/api/ApiError'

const MAX_RETRY_COUNT = 1

/** Options that both useQuery and the QueryClient's methods accept. */
export type QueryDefinition<Data> = UseQueryOptions<Data> & { queryFn: () => Promise<Data> }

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
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && onlineManager.isOnline() && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  })
}
