import {
  getNotificationId,
  type NotificationData,
  type NotificationPermission,
  type PushGateway,
  type PushToken,
} from '../app/src/services/pushGateway'

export type ScheduledNotification = {
  time: number
  headline: string | null
  data: NotificationData
}

export type PushFakeState = {
  permission: NotificationPermission
  /** The reader's answer to the system prompt. */
  promptResult: NotificationPermission
  promptCount: number
  /** Null, as in a build without push credentials, selects local notifications. */
  token: PushToken | null
}

export type PushFake = PushGateway & {
  state: PushFakeState
  /** What was scheduled and not cancelled, earliest first. */
  listScheduled: (type: NotificationData['type']) => ScheduledNotification[]
  /** With no subscriber yet, this is the tap that launches the app. */
  fireTap: (data: NotificationData) => void
}

/** Records what the app schedules, and lets a test set the permission and fire taps. */
export function createPushFake(): PushFake {
  const state: PushFakeState = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    token: null,
  }
  const scheduledById = new Map<string, ScheduledNotification>()
  let openHandler: ((data: NotificationData) => void) | null = null
  let launchTap: NotificationData | null = null

  async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
    scheduledById.set(getNotificationId(notification.data), notification)
  }

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'requestable') {
        state.promptCount += 1
        state.permission = state.promptResult
      }
      return state.permission
    },
    registerToken: async () => state.token,
    scheduleMorning: (time, headline, data) => scheduleNotification({ time, headline, data }),
    scheduleEvening: (time, data) => scheduleNotification({ time, headline: null, data }),
    cancelNotification: async (data) => void scheduledById.delete(getNotificationId(data)),
    cancelAllNotifications: async () => scheduledById.clear(),
    onOpen(handler) {
      openHandler = handler
      if (launchTap) handler(launchTap)
      launchTap = null
      return () => (openHandler = null)
    },
    listScheduled: (type) =>
      Array.from(scheduledById.values())
        .filter(({ data }) => data.type === type)
        .sort((first, second) => first.time - second.time),
    fireTap(data) {
      if (openHandler) openHandler(data)
      else launchTap = data
    },
  }
}
