import type { EpisodeFiles } from '../episodeFiles'

export function createNativeEpisodeFiles(): EpisodeFiles {
  return {}
}
