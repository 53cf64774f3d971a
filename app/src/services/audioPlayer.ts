export type AudioStatus = 'buffering' | 'playing' | 'paused' | 'failed'

export type AudioSessionOptions = {
  uri: string
  /** Shown on the lock screen. `artwork` is a URL. */
  metadata: { title: string; artist: string; artwork: string }
  startSec: number
  rate: number
  /** Also reports what the lock screen, a call or another app did. */
  onStatusChange: (status: AudioStatus) => void
  /** Called several times a second, also while the screen is locked. */
  onPositionChange: (positionSec: number) => void
  onEnd: () => void
}

/** One loaded audio file. */
export type AudioSession = {
  play: () => void
  pause: () => void
  seekTo: (positionSec: number) => void
  /** Keeps the pitch, and never starts playback. */
  setRate: (rate: number) => void
  /** Stops playback and the callbacks, and removes the lock-screen controls. */
  release: () => void
}

export type AudioPlayer = {
  /** The session buffers, and then plays from `startSec`. */
  startSession: (options: AudioSessionOptions) => AudioSession
}
