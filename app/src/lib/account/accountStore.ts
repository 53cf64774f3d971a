import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { Unsubscribe } from '@/services/types'

type AccountState = {
  isOnboarded: boolean
  nickname: string
  /** The nickname was chosen without an answer from the server, and is still to be sent. */
  isNicknamePending: boolean
  /** The server refused the nickname, and the reader has not answered the prompt for another. */
  isNicknameRefused: boolean
  /** A recovery code moved this device's user to another device. */
  isRevoked: boolean
}

export const useAccountStore = createPersistedStore<AccountState>({
  name: 'account',
  version: 1,
  initialState: {
    isOnboarded: false,
    nickname: '',
    isNicknamePending: false,
    isNicknameRefused: false,
    isRevoked: false,
  },
})

export function isAccountActive(): boolean {
  const { isOnboarded, isRevoked } = useAccountStore.getState()
  return isOnboarded && !isRevoked
}

/** A request that failed with INVALID_NICKNAME can be resent when `listener` is called. */
export function onNicknameChange(listener: () => void): Unsubscribe {
  return useAccountStore.subscribe((state, previousState) => {
    if (state.isOnboarded && state.nickname !== previousState.nickname) listener()
  })
}
