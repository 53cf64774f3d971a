import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Feature } from '@/lib/runtime/types'
import { trackEditionUpdates } from '@/lib/saved/corrections'
import { useSavedStore } from '@/lib/saved/savedStore'

import { startEditionAdoption } from './adoption'
import { usePositionStore } from './positionStore'

export const readingFeature: Feature = {
  stores: [usePositionStore, useSavedStore],
  start: (runtime) =>
    combineUnsubscribes([startEditionAdoption(runtime), trackEditionUpdates(runtime)]),
}
