import { createVideoPlayer } from 'expo-video'

import { createNativeAudioPlayer } from './audioPlayer'

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }))

const URI = 'file:///episodes/episode.mp3'
const METADATA = { title: 'Friday', artist: 'First Chai', artwork: 'https://example.com/a.jpg' }

function createFakeVideoPlayer() {
  const listeners = new Map()
  return {
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName, listener) {
      listeners.set(eventName, listener)
      return { remove: () => listeners.delete(eventName) }
    },
    emit: (eventName, payload) => listeners.get(eventName)?.(payload),
  }
}

function startSession({ startSec = 0, rate = 1 } = {}) {
  const player = createFakeVideoPlayer()
  createVideoPlayer.mockReturnValue(player)
  const callbacks = { onStatusChange: jest.fn(), onPositionChange: jest.fn(), onEnd: jest.fn() }
  const session = createNativeAudioPlayer().startSession({
    uri: URI,
    metadata: METADATA,
    startSec,
    rate,
    ...callbacks,
  })
  return { player, session, ...callbacks }
}

function startPlayingSession() {
  const context = startSession()
  context.player.emit('statusChange', { status: 'readyToPlay' })
  context.player.emit('playingChange', { isPlaying: true })
  return context
}

beforeEach(() => jest.clearAllMocks())

test('creates no native player before a session starts', () => {
  createNativeAudioPlayer()

  expect(createVideoPlayer).not.toHaveBeenCalled()
})

test('passes the lock-screen metadata with the source', () => {
  startSession()

  expect(createVideoPlayer.mock.calls).toEqual([[{ uri: URI, metadata: METADATA }]])
})

test('configures background playback, pitch and whole-episode buffering', () => {
  expect(startSession().player).toMatchObject({
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    audioMixingMode: 'auto',
    preservesPitch: true,
    bufferOptions: { preferredForwardBufferDuration: 1_200 },
    timeUpdateEventInterval: 0.25,
  })
})

test('plays from startSec at the given rate', () => {
  const { player } = startSession({ startSec: 95, rate: 1.5 })

  expect(player).toMatchObject({ currentTime: 95, playbackRate: 1.5 })
  expect(player.play).toHaveBeenCalledTimes(1)
})

describe('rate', () => {
  test('applies at once during playback', () => {
    const { player, session } = startPlayingSession()

    session.setRate(2)

    expect(player.playbackRate).toBe(2)
  })

  test.each([
    ['the app', ({ session }) => session.play()],
    ['the lock screen', ({ player }) => player.emit('playingChange', { isPlaying: true })],
  ])('is deferred during a pause until %s resumes', (_origin, resumePlayback) => {
    const { player, session } = startPlayingSession()
    session.pause()

    session.setRate(2)
    expect(player.playbackRate).toBe(1)

    resumePlayback({ player, session })
    expect(player.playbackRate).toBe(2)
  })
})

describe('status', () => {
  test('is playing once the item plays', () => {
    expect(startPlayingSession().onStatusChange).toHaveBeenLastCalledWith('playing')
  })

  test('is paused after a lock-screen pause', () => {
    const { player, onStatusChange } = startPlayingSession()

    player.emit('playingChange', { isPlaying: false })

    expect(onStatusChange).toHaveBeenLastCalledWith('paused')
  })

  test.each([
    ['buffering', 'loading'],
    ['failed', 'error'],
  ])('is %s when playback stops with native status %s', (expected, status) => {
    const { player, onStatusChange } = startPlayingSession()

    player.emit('statusChange', { status })
    player.emit('playingChange', { isPlaying: false })

    expect(onStatusChange).toHaveBeenLastCalledWith(expected)
  })

  test('stays paused while a seek loads', () => {
    const { player, session, onStatusChange } = startPlayingSession()
    session.pause()

    player.emit('statusChange', { status: 'loading' })

    expect(onStatusChange).toHaveBeenLastCalledWith('paused')
  })
})

describe('position', () => {
  function emitTimeUpdates(player, times) {
    times.forEach((currentTime) => player.emit('timeUpdate', { currentTime }))
  }

  test('ignores NaN', () => {
    const { player, onPositionChange } = startSession()

    emitTimeUpdates(player, [NaN, 0.25])

    expect(onPositionChange.mock.calls).toEqual([[0.25]])
  })

  test('ignores updates from before a seek', () => {
    const { player, session, onPositionChange } = startPlayingSession()

    session.seekTo(270)
    emitTimeUpdates(player, [140.1, 270, 260])

    expect(onPositionChange.mock.calls).toEqual([[270], [260]])
  })

  test('is reported again after 8 updates when a seek never reaches its target', () => {
    const { player, session, onPositionChange } = startPlayingSession()

    session.seekTo(270)
    emitTimeUpdates(player, [1, 2, 3, 4, 5, 6, 7, 8, 9])

    expect(onPositionChange.mock.calls).toEqual([[9]])
  })
})

test('reports the end of the file', () => {
  const { player, onEnd } = startPlayingSession()

  player.emit('playToEnd')

  expect(onEnd).toHaveBeenCalledTimes(1)
})

test('release frees the native player and stops the callbacks', () => {
  const { player, session, onEnd } = startPlayingSession()

  session.release()
  player.emit('playToEnd')

  expect(player.release).toHaveBeenCalledTimes(1)
  expect(onEnd).not.toHaveBeenCalled()
})
