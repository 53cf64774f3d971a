import type { AudioPlayer } from './audioPlayer'
import type { EpisodeFiles } from './episodeFiles'
import type { PushGateway } from './pushGateway'
import type {
  Accessibility,
  Clock,
  Haptics,
  Links,
  Network,
  SecureStorage,
  Sharing,
  SystemTheme,
} from './types'

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export type Services = {
  apiBaseUrl: string
  accessibility: Accessibility
  audioPlayer: AudioPlayer
  clock: Clock
  episodeFiles: EpisodeFiles
  haptics: Haptics
  links: Links
  network: Network
  push: PushGateway
  secureStorage: SecureStorage
  sharing: Sharing
  systemTheme: SystemTheme
}
