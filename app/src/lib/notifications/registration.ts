/** The server path: the server holds the push token and the reader's choices, and sends. */
import { shallow } from 'zustand/shallow'

import type { Schemas } from '@/api/types'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import type { Runtime } from '@/lib/runtime/types'
import type { PushToken } from '@/services/pushGateway'

import { useNotificationStore } from './notificationStore'

const ROUTE = '/devices/push-token'
// Asking again reveals a token that the server has disabled since, before the next morning.
const MAX_REGISTRATION_AGE_MS = 6 * 60 * 60 * 1000

export function isServerDelivering(): boolean {
  return useNotificationStore.getState().registration?.serverDelivers === true
}

function isConfirmed(request: Schemas['PushTokenRequest'], now: number): boolean {
  const { registration } = useNotificationStore.getState()
  return (
    registration !== null &&
    shallow(registration.request, request) &&
    now - registration.confirmedAt < MAX_REGISTRATION_AGE_MS
  )
}

async function saveRegistration({ api, services }: Runtime, token: PushToken): Promise<void> {
  const { reminderTime, eveningTeaser } = usePreferencesStore.getState()
  const request = { ...token, reminderTime, eveningTeaser }
  const now = services.clock.getNow()
  if (isConfirmed(request, now)) return
  expireRegistration()
  const { data } = await api.post<Schemas['PushTokenResponse']>(ROUTE, request)
  useNotificationStore.setState({
    registration: { request, serverDelivers: data.serverDelivers, confirmedAt: now },
  })
}

async function deleteRegistration({ api }: Runtime): Promise<void> {
  if (useNotificationStore.getState().registration === null) return
  expireRegistration()
  await api.delete(ROUTE)
  useNotificationStore.setState({ registration: null })
}

/** A request whose response is lost may still take effect, so the next sync must ask again. */
function expireRegistration(): void {
  useNotificationStore.setState(({ registration }) => ({
    registration: registration && { ...registration, confirmedAt: 0 },
  }))
}

/** APNs and FCM can time out on a slow connection. The registered token is then still valid. */
async function getPushToken({ services }: Runtime): Promise<PushToken | null> {
  const { permission, registration } = useNotificationStore.getState()
  if (permission !== 'granted') return null
  return (await services.push.registerToken()) ?? registration?.request ?? null
}

export async function updateRegistration(runtime: Runtime): Promise<void> {
  if (!(await runtime.services.network.getState()).isConnected) return
  const token = await getPushToken(runtime)
  await (token ? saveRegistration(runtime, token) : deleteRegistration(runtime))
}
