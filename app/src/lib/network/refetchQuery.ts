import type { QueryClient } from '@tanstack/react-query'

import type { QueryDefinition } from './createQueryClient'

/**
 * Never resolves from the cache. `staleTime: 0` would, once the phone's clock is set back to before
 * the data's timestamp.
 */
export function refetchQuery<Data>(
  queryClient: QueryClient,
  definition: QueryDefinition<Data>,
): Promise<Data> {
  const { queryKey } = definition
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' })
  return queryClient.query(definition)
}
