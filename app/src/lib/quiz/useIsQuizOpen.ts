import type { IsoDate } from '@/lib/time/ist'
import { useClock } from '@/lib/time/useClock'

import { isQuizOpen } from './rules'

export function useIsQuizOpen(date: IsoDate): boolean {
  return useClock((now) => isQuizOpen(date, now))
}
