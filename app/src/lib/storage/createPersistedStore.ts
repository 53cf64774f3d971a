import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export type StoreLifecycle = {
  restore: () => Promise<void>
  reset: () => void
}

type StoreOptions<State> = {
  name: string
  /** The stored format. Raising it needs zustand's `migrate` option, or stored state is ignored. */
  version: number
  initialState: State
}

/** Creates a store that AsyncStorage keeps. List it in its Feature, which restores it at launch. */
export function createPersistedStore<State extends object>({
  name,
  version,
  initialState,
}: StoreOptions<State>): UseBoundStore<StoreApi<State>> & StoreLifecycle {
  const store = create<State>()(
    persist(() => initialState, {
      name: `firstchai.${name}`,
      version,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  )
  return Object.assign(store, {
    restore: async () => store.persist.rehydrate(),
    reset: () => void store.setState(initialState, true),
  })
}
