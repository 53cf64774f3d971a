import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video'

import type { AudioPlayer, AudioSession, AudioSessionOptions, AudioStatus } from '../audioPlayer'
import { createSeekFilter } from './seekFilter'

const TIME_UPDATE_INTERVAL_SEC = 0.25
/** Longer than any episode, so that a stream survives the loss of signal. */
const FORWARD_BUFFER_SEC = 1_200

function createBackgroundPlayer({ uri, metadata }: AudioSessionOptions): VideoPlayer {
  const player = createVideoPlayer({ uri, metadata })
  player.staysActiveInBackground = true
  player.showNowPlayingNotification = true
  player.audioMixingMode = 'auto'
  // The default is false on Android.
  player.preservesPitch = true
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC }
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC
  return player
}

function startSession(options: AudioSessionOptions): AudioSession {
  const player = createBackgroundPlayer(options)
  const seekFilter = createSeekFilter()
  let rate = options.rate
  let playerStatus: VideoPlayerStatus = 'loading'
  // expo-video reports a stall and a pause alike, as "not playing".
  let shouldPlay = true

  function getStatus(): AudioStatus {
    if (playerStatus === 'error') return 'failed'
    if (!shouldPlay) return 'paused'
    return playerStatus === 'readyToPlay' ? 'playing' : 'buffering'
  }

  /** On iOS, setting playbackRate starts playback, so a paused player gets its rate on resuming. */
  function applyRate(): void {
    if (shouldPlay && player.playbackRate !== rate) player.playbackRate = rate
  }

  function seekTo(positionSec: number): void {
    seekFilter.recordSeek(positionSec)
    player.currentTime = positionSec
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      playerStatus = status
      options.onStatusChange(getStatus())
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      if (isPlaying) playerStatus = 'readyToPlay'
      if (playerStatus !== 'loading') shouldPlay = isPlaying
      applyRate()
      options.onStatusChange(getStatus())
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      // AVPlayer's time is NaN until it has an item.
      if (!Number.isFinite(currentTime)) return
      if (seekFilter.acceptUpdate(currentTime)) options.onPositionChange(currentTime)
    }),
    player.addListener('playToEnd', options.onEnd),
  ]

  // Both platforms keep a seek that precedes the item's loading.
  seekTo(options.startSec)
  applyRate()
  player.play()

  return {
    play() {
      shouldPlay = true
      applyRate()
      player.play()
      options.onStatusChange(getStatus())
    },
    pause() {
      shouldPlay = false
      player.pause()
    },
    seekTo,
    setRate(newRate) {
      rate = newRate
      applyRate()
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove())
      player.release()
    },
  }
}

/** No native player exists outside a session, so a launch never touches the audio system. */
export function createNativeAudioPlayer(): AudioPlayer {
  return { startSession }
}
