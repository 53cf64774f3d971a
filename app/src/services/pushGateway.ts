import type { Unsubscribe } from './types'

type MorningData = { type: 'morning'; editionId: string; storyId?: string }
type TeaserData = { type: 'teaser'; editionId: string }

/** The payload of a notification, whether the server sent it or the app scheduled it. */
export type NotificationData = MorningData | TeaserData

/** While `requestable`, the app can show the system prompt. Only system settings undo `denied`. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied'

export type PushToken = { token: string; platform: 'ios' | 'android' }

/**
 * Times are epoch milliseconds in the future. A local notification is identified by its type and
 * editionId, so scheduling it again replaces it.
 */
export type PushGateway = {
  getPermission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  /** Registers with APNs or FCM. Gives null without a connection or without push credentials. */
  registerToken: () => Promise<PushToken | null>
  /** Uses general words when `headline` is null. */
  scheduleMorning: (time: number, headline: string | null, data: MorningData) => Promise<void>
  scheduleEvening: (time: number, data: TeaserData) => Promise<void>
  cancelNotification: (data: NotificationData) => Promise<void>
  cancelAllNotifications: () => Promise<void>
  /** Also reports the tap that launched the app, once. */
  onOpen: (handler: (data: NotificationData) => void) => Unsubscribe
}

export function getNotificationId({ type, editionId }: NotificationData): string {
  return `${type}-${editionId}`
}
