import type { EpisodeFiles } from '@/services/episodeFiles'

export function createPreviewEpisodeFiles(): EpisodeFiles {
  return {}
}
