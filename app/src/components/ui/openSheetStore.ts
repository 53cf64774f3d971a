import { create } from 'zustand'

import type { Unsubscribe } from '@/services/types'

const useOpenSheetCount = create<number>(() => 0)

export function trackOpenSheet(): Unsubscribe {
  useOpenSheetCount.setState((count) => count + 1)
  return () => useOpenSheetCount.setState((count) => count - 1)
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0)
}
