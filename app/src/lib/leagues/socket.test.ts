import { focusManager, onlineManager } from '@tanstack/react-query'

import { installFakeWebSocket } from '@test/fakeWebSocket'

import { watchLeague } from './socket'

const URL = 'wss://firstchai.example.com/leagues/1/live'

let sockets
let listeners
let getDeviceId
let stopWatching

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(1)
  sockets = installFakeWebSocket()
  listeners = { onLiveChange: jest.fn(), onStale: jest.fn() }
  getDeviceId = jest.fn(async () => 'device-1')
  stopWatching = watchLeague({ url: URL, getDeviceId }, listeners)
})

afterEach(() => {
  stopWatching()
  jest.mocked(Math.random).mockRestore()
})

function getReadyStates() {
  return sockets.map(({ readyState }) => readyState)
}

function measureRetryDelayMs() {
  const startTime = Date.now()
  sockets.at(-1).close(1006)
  jest.advanceTimersToNextTimer()
  return Date.now() - startTime
}

test('sends the device id as the first frame', async () => {
  await sockets[0].open()

  expect(sockets[0].send.mock.calls).toEqual([['{"deviceId":"device-1"}']])
})

test('is not live on an open socket before the ready frame', async () => {
  await sockets[0].open()

  expect(listeners.onLiveChange).not.toHaveBeenCalledWith(true)
})

test('reports stale data after every reconnection', () => {
  sockets[0].receiveFrame('ready')
  measureRetryDelayMs()

  sockets[1].receiveFrame('ready')

  expect(listeners.onStale).toHaveBeenCalledTimes(2)
})

test.each(['<html>', 'null', '{"type":"heartbeat"}'])('the frame %s causes no refetch', (data) => {
  sockets[0].onmessage({ data })

  expect(listeners.onStale).not.toHaveBeenCalled()
})

test.each([4408, 1013, 1006, 1000])('reconnects after close code %d', (code) => {
  sockets[0].close(code)

  jest.advanceTimersByTime(1_000)

  expect(sockets).toHaveLength(2)
})

test.each([4401, 4404])('never reconnects after close code %d', (code) => {
  sockets[0].close(code)

  jest.advanceTimersByTime(60_000)
  focusManager.setFocused(true)

  expect(sockets).toHaveLength(1)
})

test('doubles the retry delay up to 30 s', () => {
  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs)

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000])
})

test('jitter shortens the retry delay by at most half', () => {
  jest.mocked(Math.random).mockReturnValue(0)

  expect(measureRetryDelayMs()).toBe(500)
})

test('the ready frame resets the retry delay', () => {
  measureRetryDelayMs()

  sockets[1].receiveFrame('ready')

  expect(measureRetryDelayMs()).toBe(1_000)
})

test('replaces a connection that is not ready within 10 s', () => {
  jest.advanceTimersByTime(11_000)

  expect(getReadyStates()).toEqual([WebSocket.CLOSED, WebSocket.CONNECTING])
})

describe('a ready connection', () => {
  beforeEach(() => sockets[0].receiveFrame('ready'))

  test('is replaced after 30 s without a frame', () => {
    jest.advanceTimersByTime(30_000)

    expect(getReadyStates()).toEqual([WebSocket.CLOSED, WebSocket.CONNECTING])
  })

  test('is kept while heartbeats arrive', () => {
    jest.advanceTimersByTime(29_000)
    sockets[0].receiveFrame('heartbeat')
    jest.advanceTimersByTime(29_000)

    expect(sockets).toHaveLength(1)
  })

  test('stays live while its replacement connects', () => {
    jest.advanceTimersByTime(39_000)

    expect(listeners.onLiveChange).toHaveBeenLastCalledWith(true)
  })

  test('stops being live when its replacement times out', () => {
    jest.advanceTimersByTime(40_000)

    expect(listeners.onLiveChange).toHaveBeenLastCalledWith(false)
  })
})

test('reconnects when the device id cannot be read', async () => {
  getDeviceId.mockRejectedValue(new Error('The keychain is locked'))

  await sockets[0].open()
  jest.advanceTimersByTime(1_000)

  expect(sockets).toHaveLength(2)
})

describe.each([
  ['in the background', (isAvailable) => focusManager.setFocused(isAvailable)],
  ['offline', (isAvailable) => onlineManager.setOnline(isAvailable)],
])('while the app is %s', (_, setAvailability) => {
  test('the socket stays closed', () => {
    setAvailability(false)

    jest.advanceTimersByTime(60_000)

    expect(getReadyStates()).toEqual([WebSocket.CLOSED])
  })

  test('returning reconnects without a delay', () => {
    setAvailability(false)

    setAvailability(true)

    expect(sockets).toHaveLength(2)
  })
})

test('stopping cancels a pending retry', () => {
  sockets[0].close(1006)

  stopWatching()
  jest.advanceTimersByTime(60_000)

  expect(sockets).toHaveLength(1)
})
