import { create } from 'zustand'

import type { IsoDate } from '@/lib/time/ist'

/** What a tapped notification named. */
export type NotificationTarget = { editionId?: IsoDate; storyId?: string }

type TodayState = {
  /** Today keeps this edition and only offers a newer one. While null, it follows the latest. */
  pinnedEditionId: IsoDate | null
  notificationTarget: NotificationTarget | null
}

/** Not persisted, so every launch follows the latest edition. */
export const useTodayStore = create<TodayState>(() => ({
  pinnedEditionId: null,
  notificationTarget: null,
}))

/** Does nothing when an edition is pinned already. */
export function pinEdition(editionId: IsoDate): void {
  if (useTodayStore.getState().pinnedEditionId === null) {
    useTodayStore.setState({ pinnedEditionId: editionId })
  }
}

export function resetTodayStore(): void {
  useTodayStore.setState(useTodayStore.getInitialState())
}
