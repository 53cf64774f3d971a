import type { Schemas } from '@/api/types'
import { createPersistedStore } from '@/lib/storage/createPersistedStore'
import type { IsoDate } from '@/lib/time/ist'
import type { NotificationPermission } from '@/services/pushGateway'

type Registration = {
  request: Schemas['PushTokenRequest']
  serverDelivers: boolean
  confirmedAt: number
}

type NotificationState = {
  /** Null until the first check. */
  permission: NotificationPermission | null
  /** What the server last confirmed. A failed request never changes it. */
  registration: Registration | null
  /** When each day's local reminder is scheduled, in epoch milliseconds. */
  reminderTimestamps: Record<IsoDate, number>
}

export const useNotificationStore = createPersistedStore<NotificationState>({
  name: 'notifications',
  version: 1,
  initialState: { permission: null, registration: null, reminderTimestamps: {} },
})
