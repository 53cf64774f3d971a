/** The client of a league's WebSocket, which signals changes and carries no ranking data. */
import { focusManager, onlineManager } from '@tanstack/react-query'

import { combineUnsubscribes } from '@/lib/runtime/combineUnsubscribes'
import type { Unsubscribe } from '@/services/types'

const READY_TIMEOUT_MS = 10_000
// A mobile network can drop a connection without a close event. Heartbeats come every 20 s.
const IDLE_TIMEOUT_MS = 30_000
const INITIAL_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 30_000
// 4401: the device id is invalid. 4404: the device's user is not a member.
const REFUSAL_CLOSE_CODES = [4401, 4404]

type Endpoint = { url: string; getDeviceId: () => Promise<string> }

type ConnectionListeners = {
  onReady: () => void
  onChange: () => void
  onIdle: () => void
  onFailure: () => void
  onRefusal: () => void
}

type WatchListeners = {
  onLiveChange: (isLive: boolean) => void
  /** Called after a change, after every connection and after a refusal. */
  onStale: () => void
}

function parseFrameType(frame: string): unknown {
  try {
    return JSON.parse(frame).type
  } catch {
    return undefined
  }
}

/** Opens one connection. No listener is called after the returned function has closed it. */
function openConnection(
  { url, getDeviceId }: Endpoint,
  listeners: ConnectionListeners,
): () => void {
  const socket = new WebSocket(url)
  let frameTimeout = setTimeout(listeners.onFailure, READY_TIMEOUT_MS)

  async function sendDeviceId(): Promise<void> {
    const deviceId = await getDeviceId()
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ deviceId }))
  }

  socket.onopen = () => sendDeviceId().catch(() => socket.close())
  socket.onmessage = ({ data }) => {
    const frameType = parseFrameType(data)
    clearTimeout(frameTimeout)
    frameTimeout = setTimeout(listeners.onIdle, IDLE_TIMEOUT_MS)
    if (frameType === 'ready') listeners.onReady()
    if (frameType === 'changed') listeners.onChange()
  }
  socket.onclose = ({ code }) => {
    if (REFUSAL_CLOSE_CODES.includes(code)) listeners.onRefusal()
    else listeners.onFailure()
  }

  return () => {
    clearTimeout(frameTimeout)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }
}

/** The jitter spreads out the reconnections of a league's members after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS)
  return (maxDelayMs * (1 + Math.random())) / 2
}

/** Stays connected while the app is online and in the foreground, until the server refuses. */
export function watchLeague(
  endpoint: Endpoint,
  { onLiveChange, onStale }: WatchListeners,
): Unsubscribe {
  let closeConnection: (() => void) | undefined
  let retryTimeout: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  function disconnect(): void {
    clearTimeout(retryTimeout)
    closeConnection?.()
    closeConnection = undefined
    onLiveChange(false)
  }

  /** An idle connection counts as live until its replacement fails. */
  function replaceConnection(): void {
    closeConnection?.()
    closeConnection = openConnection(endpoint, {
      onChange: onStale,
      onIdle: replaceConnection,
      onReady() {
        failureCount = 0
        onLiveChange(true)
        onStale()
      },
      onFailure() {
        disconnect()
        retryTimeout = setTimeout(reconnect, getRetryDelayMs(failureCount))
        failureCount += 1
      },
      onRefusal() {
        stopWatching()
        onStale()
      },
    })
  }

  function reconnect(): void {
    disconnect()
    if (focusManager.isFocused() && onlineManager.isOnline()) replaceConnection()
  }

  const stopWatching = combineUnsubscribes([
    focusManager.subscribe(reconnect),
    onlineManager.subscribe(reconnect),
    disconnect,
  ])
  reconnect()
  return stopWatching
}
