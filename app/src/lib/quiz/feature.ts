import type { Feature } from '@/lib/runtime/types'

import { useAttemptsStore } from './attemptsStore'
import { startQueueScheduler } from './queueScheduler'
import { useStopwatchStore } from './stopwatch'

export const quizFeature: Feature = {
  stores: [useAttemptsStore, useStopwatchStore],
  start: startQueueScheduler,
}
