import { create } from 'zustand'

import type { Episode } from '@/lib/episodes/episode'
import type { StoreLifecycle } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'

/** A download that is running or has failed. */
export type Transfer = {
  id: string
  episode: Episode
  trigger: 'manual' | 'automatic'
  status: 'running' | 'failed'
  percent: number
  abortController: AbortController
}

type TransfersState = { transfers: Transfer[] }

export const useTransfersStore = create<TransfersState>(() => ({ transfers: [] }))

export const transfersLifecycle: StoreLifecycle = {
  // Transfers end with the process, so nothing is stored.
  restore: async () => {},
  reset: () => removeTransfers(() => true),
}

export function findRunningTransfer(
  editionId: IsoDate,
  state: TransfersState = useTransfersStore.getState(),
): Transfer | undefined {
  return state.transfers.find(
    ({ episode, status }) => episode.editionId === editionId && status === 'running',
  )
}

/** Replaces the edition's earlier transfer. */
export function addTransfer(transfer: Transfer): void {
  removeTransfers(({ episode }) => episode.editionId === transfer.episode.editionId)
  useTransfersStore.setState(({ transfers }) => ({ transfers: [...transfers, transfer] }))
}

export function updateTransfer(id: string, changes: Partial<Transfer>): void {
  useTransfersStore.setState(({ transfers }) => ({
    transfers: transfers.map((transfer) =>
      transfer.id === id ? { ...transfer, ...changes } : transfer,
    ),
  }))
}

/** Also aborts their requests. */
export function removeTransfers(shouldRemove: (transfer: Transfer) => boolean): void {
  const { transfers } = useTransfersStore.getState()
  transfers.filter(shouldRemove).forEach((transfer) => transfer.abortController.abort())
  useTransfersStore.setState({ transfers: transfers.filter((transfer) => !shouldRemove(transfer)) })
}
