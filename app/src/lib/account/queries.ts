import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Schemas } from '@/api/types'
import { refreshLeagues } from '@/lib/leagues/cache'
import type { QueryDefinition } from '@/lib/network/createQueryClient'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { setPersistedQueryData } from '@/lib/storage/setPersistedQueryData'

import { useAccountStore } from './accountStore'

export type Profile = Schemas['UserResponse']

export const PROFILE_KEY = ['profile']

export function defineProfileQuery({ api }: Runtime): QueryDefinition<Profile> {
  return {
    queryKey: PROFILE_KEY,
    queryFn: async () => (await api.get<Profile>('/users/me')).data,
    meta: { isPersisted: true },
  }
}

export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery(defineProfileQuery(useRuntime()))
}

/** Stores the profile with which the server answered a rename or a recovery. */
export async function storeProfile({ queryClient }: Runtime, profile: Profile): Promise<void> {
  // A read that started earlier would restore the previous nickname.
  await queryClient.cancelQueries({ queryKey: PROFILE_KEY })
  setPersistedQueryData(queryClient, PROFILE_KEY, profile)
  useAccountStore.setState({
    nickname: profile.nickname,
    isNicknamePending: false,
    isNicknameRefused: false,
  })
  refreshLeagues(queryClient)
}
