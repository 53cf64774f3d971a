import { useAccountStore } from '@/lib/account/accountStore'
import { resetStores } from '@/lib/runtime/lifecycle'

import { createTestRuntime } from '../createTestRuntime'
import { TODAY } from './editions'

export function parseIstTime(time, date = TODAY) {
  return Date.parse(`${date}T${time}:00+05:30`)
}

/** An onboarded reader with default preferences, at 06:30 IST: before the 07:00 reminder. */
export function createEarlyMorningRuntime() {
  resetStores()
  useAccountStore.setState({ isOnboarded: true, nickname: 'early_bird' })
  return createTestRuntime({ now: parseIstTime('06:30') })
}
