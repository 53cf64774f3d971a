import { useSyncExternalStore } from 'react'

import { onForeground } from '@/lib/network/connectivity'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import { useServices } from '@/lib/runtime/useRuntime'
import type { Unsubscribe } from '@/services/types'

import { getIstDate, type IsoDate } from './ist'

const POLL_INTERVAL_MS = 5_000

function subscribeToClock(listener: () => void): Unsubscribe {
  const interval = setInterval(listener, POLL_INTERVAL_MS)
  // Timers stop in the background.
  return combineUnsubscribes([() => clearInterval(interval), onForeground(listener)])
}

/** Derives a coarse value from the current time, and re-renders only when that value changes. */
export function useClock<Value extends string | boolean>(select: (now: number) => Value): Value {
  const { clock } = useServices()
  return useSyncExternalStore(subscribeToClock, () => select(clock.getNow()))
}

export function useToday(): IsoDate {
  return useClock(getIstDate)
}
