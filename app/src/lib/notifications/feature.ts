import { useAccountStore } from '@/lib/account/accountStore'
import { goToTab } from '@/lib/navigation/navigate'
import { onForegroundOrReconnect } from '@/lib/network/connectivity'
import { openToday } from '@/lib/reading/openToday'
import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Feature } from '@/lib/runtime/types'
import type { NotificationData } from '@/services/pushGateway'

import { useNotificationStore } from './notificationStore'
import { onScheduleInputsChange } from './scheduleInputs'
import { syncNotifications } from './sync'

function openNotification(data: NotificationData): void {
  if (data.type === 'morning') openToday(data)
  else goToTab('/quiz')
}

export const notificationsFeature: Feature = {
  stores: [useNotificationStore],
  start(runtime) {
    function requestSync(): void {
      void syncNotifications(runtime)
    }

    requestSync()
    return combineUnsubscribes([
      onForegroundOrReconnect(requestSync),
      onScheduleInputsChange(runtime, requestSync),
      // A new nickname lets a refused registration through, and a revocation ends reminders.
      useAccountStore.subscribe(requestSync),
      runtime.services.push.onOpen(openNotification),
    ])
  },
  // The stores have been reset by now, so this cancels everything.
  clear: syncNotifications,
}
