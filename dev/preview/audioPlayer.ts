import type { AudioPlayer } from '@/services/audioPlayer'

export function createPreviewAudioPlayer(): AudioPlayer {
  return {}
}
