import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { strings } from '@/i18n'
import { clearLocalData } from '@/lib/runtime/lifecycle'
import type { Runtime } from '@/lib/runtime/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'

import { runWithRequestsSuspended } from './requestSuspension'

/** Afterwards the device header has no nickname, so a late request cannot create a user. */
async function resetDevice(runtime: Runtime): Promise<void> {
  await Promise.all([clearLocalData(runtime), runtime.deviceIdentity.replaceId()])
}

/** Clears the phone only after the server has confirmed the deletion. */
export function useDataDeletionMutation(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime()
  return useMutation({
    mutationFn: () =>
      runWithRequestsSuspended(async () => {
        await runtime.api.delete('/users/me')
        await resetDevice(runtime)
      }),
    onSuccess: () => showToast(strings.account.deletion.done),
  })
}

/** For a revoked device. A response to its previous id would mark the new one as revoked too. */
export function useFreshStartMutation(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime()
  return useMutation({ mutationFn: () => runWithRequestsSuspended(() => resetDevice(runtime)) })
}
