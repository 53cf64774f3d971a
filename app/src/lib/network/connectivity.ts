import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Network, NetworkState, Unsubscribe } from '@/services/types'

function setOnlineState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected)
}

/** Tells React Query when the phone is online and when the app is in the foreground. */
export function trackConnectivity(network: Network): Unsubscribe {
  void network.getState().then(setOnlineState)
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active')
    // Android reports no network to a background app that it has blocked, and no change on unblocking.
    if (status === 'active') void network.getState().then(setOnlineState)
  })
  return combineUnsubscribes([network.onChange(setOnlineState), () => subscription.remove()])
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
