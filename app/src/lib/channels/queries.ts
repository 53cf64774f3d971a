import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Schemas } from '@/api/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

export type Channels = Schemas['ChannelsResponse']

export function useChannelsQuery(): UseQueryResult<Channels> {
  const { api } = useRuntime()
  return useQuery({
    queryKey: ['channels'],
    queryFn: async () => (await api.get<Channels>('/channels')).data,
    meta: { isPersisted: true },
  })
}
