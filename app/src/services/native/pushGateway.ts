import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { strings } from '@/i18n'

import {
  getNotificationId,
  type NotificationData,
  type NotificationPermission,
  type PushGateway,
  type PushToken,
} from '../pushGateway'
import type { Unsubscribe } from '../types'

const TOKEN_TIMEOUT_MS = 5_000

/** Each is also the id of an Android channel, which the server's messages name. */
const NOTIFICATION_TYPES = ['morning', 'teaser'] as const

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  for (const type of NOTIFICATION_TYPES) {
    await Notifications.setNotificationChannelAsync(type, {
      name: strings.notifications[type].name,
      importance: Notifications.AndroidImportance.DEFAULT,
    })
  }
}

/** Android can report `granted` while notifications are switched off; `status` is then denied. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'requestable' : 'denied'
}

function registerToken(): Promise<PushToken | null> {
  return new Promise((resolve) => {
    // iOS may never answer while offline. Android rejects instead, as it does without Firebase.
    const timeout = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS)
    void Notifications.getDevicePushTokenAsync()
      .then(({ type, data }) =>
        resolve({ token: data, platform: type === 'ios' ? 'ios' : 'android' }),
      )
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeout))
  })
}

async function scheduleNotification(
  time: number,
  content: { title: string; body: string; data: NotificationData },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationId(content.data),
    content: { ...content, sound: true },
    // A daily trigger would follow the phone's time zone instead of IST.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: content.data.type,
    },
  })
}

function parseNotificationData(
  response: Notifications.NotificationResponse,
): NotificationData | null {
  const { type, editionId, storyId } = response.notification.request.content.data ?? {}
  if (typeof editionId !== 'string') return null
  if (type === 'teaser') return { type, editionId }
  if (type !== 'morning') return null
  return { type, editionId, storyId: typeof storyId === 'string' ? storyId : undefined }
}

function onOpen(handler: (data: NotificationData) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The next subscriber would otherwise receive this response again.
    Notifications.clearLastNotificationResponse()
    const data = parseNotificationData(response)
    if (data) handler(data)
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createNativePushGateway(): PushGateway {
  const { morning, teaser } = strings.notifications
  // Android 13 shows the permission prompt only once a channel exists.
  const channelCreation = createAndroidChannels()

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelCreation
      return convertPermission(await Notifications.requestPermissionsAsync())
    },
    registerToken,
    scheduleMorning: (time, headline, data) =>
      scheduleNotification(time, {
        title: headline === null ? morning.generalTitle : morning.readyTitle,
        body: headline ?? morning.generalBody,
        data,
      }),
    scheduleEvening: (time, data) =>
      scheduleNotification(time, { title: teaser.title, body: teaser.body, data }),
    cancelNotification: (data) =>
      Notifications.cancelScheduledNotificationAsync(getNotificationId(data)),
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    onOpen,
  }
}
