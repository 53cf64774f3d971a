import { createPersistedStore } from '@/lib/storage/createPersistedStore'

type AccountState = {
  isOnboarded: boolean
  nickname: string
}

export const useAccountStore = createPersistedStore<AccountState>({
  name: 'account',
  version: 1,
  initialState: { isOnboarded: false, nickname: '' },
})
