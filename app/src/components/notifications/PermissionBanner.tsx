import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/Banner'
import { strings } from '@/i18n'
import { useNotificationStore } from '@/lib/notifications/notificationStore'
import { requestNotificationPermission } from '@/lib/notifications/permission'
import { useRuntime } from '@/lib/runtime/useRuntime'

export function PermissionBanner(): ReactElement | null {
  const runtime = useRuntime()
  const permission = useNotificationStore((state) => state.permission)
  if (permission === null || permission === 'granted') return null

  const { message, request, openSettings } = strings.notifications.permission
  // iOS lists notifications in an app's settings only after the app has asked for them.
  const action =
    permission === 'requestable'
      ? { label: request, onPress: () => void requestNotificationPermission(runtime) }
      : { label: openSettings, onPress: () => void runtime.services.links.openSystemSettings() }
  return (
    <Banner tone="warning" icon="notifications-off-outline" message={message} action={action} />
  )
}
