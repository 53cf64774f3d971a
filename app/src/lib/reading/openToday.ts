import { goToTab } from '@/lib/navigation/navigate'

import { type NotificationTarget, useTodayStore } from './todayStore'

/** Opens Today at the latest edition. It offers the named story if that one's section is hidden. */
export function openToday({ editionId, storyId }: NotificationTarget): void {
  useTodayStore.setState({ notificationTarget: { editionId, storyId } })
  goToTab('/')
}
