/** Decides when Today changes to a newer edition without asking. */
import { focusManager, noop } from '@tanstack/react-query'

import { defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { refetchQuery } from '@/lib/network/refetchQuery'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Runtime } from '@/lib/runtime/types'
import type { IsoDate } from '@/lib/time/ist'
import type { Clock, Unsubscribe } from '@/services/types'

import { pinEdition, resetTodayStore, useTodayStore } from './todayStore'

const BACKGROUND_TIMEOUT_MS = 30 * 60_000

/** Follows the latest edition for one revalidation, unless a touch pins the shown one first. */
export async function adoptLatestEdition(runtime: Runtime): Promise<void> {
  const { queryClient } = runtime
  const latestIdQuery = defineLatestEditionIdQuery(runtime)
  useTodayStore.setState({ pinnedEditionId: null })
  // Today shows a failure from the query's own state.
  await refetchQuery(queryClient, latestIdQuery).catch(noop)
  const latestId = queryClient.getQueryData<IsoDate>(latestIdQuery.queryKey)
  if (latestId !== undefined) pinEdition(latestId)
}

function onForegroundAfterTimeout(clock: Clock, listener: () => void): Unsubscribe {
  let blurTime: number | null = null
  return focusManager.subscribe((isFocused) => {
    if (isFocused && blurTime !== null && clock.getNow() - blurTime >= BACKGROUND_TIMEOUT_MS)
      listener()
    blurTime = isFocused ? null : clock.getNow()
  })
}

function onNotificationForOtherEdition(listener: () => void): Unsubscribe {
  return useTodayStore.subscribe(({ notificationTarget, pinnedEditionId }, previousState) => {
    if (!notificationTarget || notificationTarget === previousState.notificationTarget) return
    if (notificationTarget.editionId !== pinnedEditionId) listener()
  })
}

export function startEditionAdoption(runtime: Runtime): Unsubscribe {
  const adoptEdition = (): void => void adoptLatestEdition(runtime)
  adoptEdition()
  return combineUnsubscribes([
    onForegroundAfterTimeout(runtime.services.clock, adoptEdition),
    onNotificationForOtherEdition(adoptEdition),
    resetTodayStore,
  ])
}
