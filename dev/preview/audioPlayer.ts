import type { AudioPlayer, AudioSession, AudioSessionOptions } from '@/services/audioPlayer'

function startSession(options: AudioSessionOptions): AudioSession {
  // The element is in the document so that browser tests can read its clock.
  const audio = document.body.appendChild(new Audio(options.uri))
  const listenerController = new AbortController()
  const listeners = {
    waiting: () => options.onStatusChange('buffering'),
    playing: () => options.onStatusChange('playing'),
    pause: () => options.onStatusChange('paused'),
    error: () => options.onStatusChange('failed'),
    timeupdate: () => options.onPositionChange(audio.currentTime),
    ended: options.onEnd,
  }
  for (const [eventName, listener] of Object.entries(listeners)) {
    audio.addEventListener(eventName, listener, { signal: listenerController.signal })
  }

  function play(): void {
    // The pause and error events report each cause of a rejection.
    audio.play().catch(() => {})
  }

  audio.currentTime = options.startSec
  audio.playbackRate = options.rate
  play()

  return {
    play,
    pause: () => audio.pause(),
    seekTo(positionSec) {
      audio.currentTime = positionSec
    },
    setRate(rate) {
      audio.playbackRate = rate
    },
    release() {
      listenerController.abort()
      audio.pause()
      audio.remove()
      URL.revokeObjectURL(options.uri)
    },
  }
}

export function createPreviewAudioPlayer(): AudioPlayer {
  return { startSession }
}
