/** Keeps a reader on exactly one path: the server's pushes, or local notifications. */
import { noop } from '@tanstack/react-query'

import { isAccountActive } from '@/lib/account/accountStore'
import type { Runtime } from '@/lib/runtime/types'

import { cancelLocalNotifications, scheduleLocalNotifications } from './localSchedule'
import { useNotificationStore } from './notificationStore'
import { isServerDelivering, updateRegistration } from './registration'

let lastSync: Promise<void> = Promise.resolve()
let isSyncQueued = false

function updateLocalNotifications(runtime: Runtime): Promise<void> {
  const isGranted = useNotificationStore.getState().permission === 'granted'
  return isGranted && isAccountActive() && !isServerDelivering()
    ? scheduleLocalNotifications(runtime)
    : cancelLocalNotifications(runtime)
}

async function runSync(runtime: Runtime): Promise<void> {
  useNotificationStore.setState({ permission: await runtime.services.push.getPermission() })
  // The local schedule goes first, since the app may be suspended during a slow request.
  await updateLocalNotifications(runtime)
  if (!isAccountActive()) return
  const wasServerDelivering = isServerDelivering()
  await updateRegistration(runtime)
  if (isServerDelivering() !== wasServerDelivering) await updateLocalNotifications(runtime)
}

/**
 * Syncs run one at a time, and calls made during one share the next. This never rejects: a failure
 * keeps the last confirmed path, and the next sync repeats the work.
 */
export function syncNotifications(runtime: Runtime): Promise<void> {
  if (!isSyncQueued) {
    isSyncQueued = true
    lastSync = lastSync.then(() => {
      isSyncQueued = false
      return runSync(runtime).catch(noop)
    })
  }
  return lastSync
}
