import type { Clock } from '@/services/types'

import { getPreviewOptions } from './options'

/** Also shifts Date.now, with which React Query timestamps its data. On a phone they are one clock. */
export function installPreviewClock(): Clock {
  const getBrowserTime = Date.now
  Date.now = () => getBrowserTime() + getPreviewOptions().clockOffsetMs
  return { getNow: Date.now }
}
