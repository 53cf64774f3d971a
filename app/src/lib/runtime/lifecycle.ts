import { accountFeature } from '@/lib/account/feature'
import { editionsFeature } from '@/lib/editions/feature'
import { notificationsFeature } from '@/lib/notifications/feature'
import { playerFeature } from '@/lib/player/feature'
import { preferencesFeature } from '@/lib/preferences/feature'
import { quizFeature } from '@/lib/quiz/feature'
import { readingFeature } from '@/lib/reading/feature'
import { voicesFeature } from '@/lib/voices/feature'
import type { Unsubscribe } from '@/services/types'

import { combineUnsubscribes } from './combineUnsubscribes'
import type { Feature, Runtime } from './types'

const features: Feature[] = [
  accountFeature,
  preferencesFeature,
  editionsFeature,
  readingFeature,
  playerFeature,
  quizFeature,
  voicesFeature,
  notificationsFeature,
]

const stores = features.flatMap((feature) => feature.stores ?? [])

const restorations = new WeakMap<Runtime, Promise<void>>()

/** Runs once per runtime: the UI and the background task share it, and may start in either order. */
export function restoreLocalData(runtime: Runtime): Promise<void> {
  const restoration = restorations.get(runtime) ?? readLocalData(runtime)
  restorations.set(runtime, restoration)
  return restoration
}

/** Each store has its own storage key, so an unreadable one does not affect the others. */
async function readLocalData(runtime: Runtime): Promise<void> {
  await Promise.allSettled([
    runtime.queryStorage.restore(),
    ...stores.map((store) => store.restore()),
  ])
}

export function resetStores(): void {
  stores.forEach((store) => store.reset())
}

export async function clearLocalData(runtime: Runtime): Promise<void> {
  resetStores()
  await Promise.all([
    runtime.queryStorage.clear(),
    ...features.map((feature) => feature.clear?.(runtime)),
  ])
}

export function startFeatures(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(features.flatMap((feature) => feature.start?.(runtime) ?? []))
}
