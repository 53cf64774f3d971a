import * as ExpoNetwork from 'expo-network'

import type { Network, NetworkState } from '../types'

function convertState(state: ExpoNetwork.NetworkState): NetworkState {
  return {
    isConnected: state.isConnected !== false,
    isWifi: state.type === ExpoNetwork.NetworkStateType.WIFI,
  }
}

export const nativeNetwork: Network = {
  getState: async () => convertState(await ExpoNetwork.getNetworkStateAsync()),
  onChange(listener) {
    const subscription = ExpoNetwork.addNetworkStateListener((state) =>
      listener(convertState(state)),
    )
    return () => subscription.remove()
  },
}
