import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Network, Unsubscribe } from '@/services/types'

/** Tells React Query when the phone is online and when the app is in the foreground. */
export function trackConnectivity(network: Network): Unsubscribe {
  void network.getState().then((state) => onlineManager.setOnline(state.isConnected))
  const subscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  )
  return combineUnsubscribes([
    network.onChange((state) => onlineManager.setOnline(state.isConnected)),
    () => subscription.remove(),
  ])
}

export function onForeground(listener: () => void): Unsubscribe {
  return focusManager.subscribe((isFocused) => isFocused && listener())
}

export function onForegroundOrReconnect(listener: () => void): Unsubscribe {
  return combineUnsubscribes([
    onForeground(listener),
    onlineManager.subscribe((isOnline) => isOnline && listener()),
  ])
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
