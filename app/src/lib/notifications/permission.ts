import type { Runtime } from '@/lib/runtime/types'

import { useNotificationStore } from './notificationStore'
import { syncNotifications } from './sync'

/** Resolves once the reader has answered the system prompt, without waiting for the server. */
export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  useNotificationStore.setState({ permission: await runtime.services.push.requestPermission() })
  void syncNotifications(runtime)
}
