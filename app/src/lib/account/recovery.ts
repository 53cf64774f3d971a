import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import type { Schemas } from '@/api/types'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { type Profile, PROFILE_KEY, storeProfile } from './queries'

/** Issues a recovery code, which revokes the previous one. The code is never written to storage. */
export function useRecoveryCodeMutation(): UseMutationResult<string, Error, void> {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: async () =>
      (await api.post<Schemas['RecoveryCodeResponse']>('/users/me/recovery-code')).data.code,
    onSuccess() {
      queryClient.setQueryData<Profile>(
        PROFILE_KEY,
        (profile) => profile && { ...profile, hasRecoveryCode: true },
      )
    },
  })
}

/** Moves the user that owns `code` to this device. */
export async function redeemRecoveryCode(runtime: Runtime, code: string): Promise<Profile> {
  const body: Schemas['RecoveryRequest'] = { code }
  const { data: profile } = await runtime.api.post<Profile>('/users/recover', body)
  await storeProfile(runtime, profile)
  return profile
}
