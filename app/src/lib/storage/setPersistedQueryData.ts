import type { QueryClient, QueryKey } from '@tanstack/react-query'

/** setQueryData alone creates a query without `meta`, which would never reach storage. */
export function setPersistedQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): void {
  queryClient.getQueryCache().build(queryClient, { queryKey, meta: { isPersisted: true } })
  queryClient.setQueryData(queryKey, data)
}
