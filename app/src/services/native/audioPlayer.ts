import type { AudioPlayer } from '../audioPlayer'

export function createNativeAudioPlayer(): AudioPlayer {
  return {}
}
