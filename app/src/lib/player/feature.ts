import { useAccountStore } from '@/lib/account/accountStore'
import { useDownloadsStore } from '@/lib/downloads/downloadsStore'
import { deleteUnreferencedFiles } from '@/lib/downloads/files'
import { startDownloadSync } from '@/lib/downloads/sync'
import { transfersLifecycle } from '@/lib/downloads/transfersStore'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Feature } from '@/lib/runtime/types'
import type { Unsubscribe } from '@/services/types'

import { dismissPlayer } from './controller'
import { playerLifecycle, usePlaybackStore } from './playerStore'
import { updatePosition } from './position'

/** A paused episode reports no positions, yet must leave a chapter that the reader hides. */
function trackHiddenSections(): Unsubscribe {
  return usePreferencesStore.subscribe((preferences, previousPreferences) => {
    if (preferences.hiddenSections === previousPreferences.hiddenSections) return
    updatePosition(usePlaybackStore.getState().positionSec)
  })
}

/** The revoked-device screen has no playback controls. */
function trackRevocation(): Unsubscribe {
  return useAccountStore.subscribe(({ isRevoked }) => {
    if (isRevoked) dismissPlayer()
  })
}

export const playerFeature: Feature = {
  stores: [playerLifecycle, useDownloadsStore, transfersLifecycle],
  start: (runtime) =>
    combineUnsubscribes([trackHiddenSections(), trackRevocation(), startDownloadSync(runtime)]),
  clear: deleteUnreferencedFiles,
}
