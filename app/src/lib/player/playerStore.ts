import { create } from 'zustand'

import type { Episode } from '@/lib/episodes/episode'
import { createPersistedStore, type StoreLifecycle } from '@/lib/storage/createPersistedStore'
import type { AudioSession, AudioStatus } from '@/services/audioPlayer'

type PlayerState = {
  episode: Episode | null
  savedPositionSec: number
  rate: number
  isMiniPlayerVisible: boolean
}

/** What survives a restart. */
export const usePlayerStore = createPersistedStore<PlayerState>({
  name: 'player',
  version: 1,
  initialState: { episode: null, savedPositionSec: 0, rate: 1, isMiniPlayerVisible: false },
})

type PlaybackState = { session: AudioSession | null; status: AudioStatus; positionSec: number }

/** Changes several times a second, so it is never stored, and selectors derive coarse values. */
export const usePlaybackStore = create<PlaybackState>(() => ({
  session: null,
  status: 'paused',
  positionSec: 0,
}))

export function isPlaybackActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'buffering'
}

export function releaseSession(): void {
  usePlaybackStore.getState().session?.release()
  usePlaybackStore.setState({ session: null, status: 'paused' })
}

export const playerLifecycle: StoreLifecycle = {
  async restore() {
    await usePlayerStore.restore()
    usePlaybackStore.setState({ positionSec: usePlayerStore.getState().savedPositionSec })
  },
  reset() {
    releaseSession()
    usePlayerStore.reset()
    usePlaybackStore.setState({ positionSec: 0 })
  },
}
