import { addDownloadRecord } from '@/lib/downloads/downloadsStore'
import { defineEditionQuery, defineLatestEditionIdQuery } from '@/lib/editions/queries'
import { extractEpisode } from '@/lib/episodes/episode'

import { createAudioEpisode, createEdition, TODAY } from './editions'

export function createEpisode(editionId = TODAY) {
  return extractEpisode(createEdition(editionId))
}

/** Its audio has a new id, and every story starts 3 s later. */
export function createCorrectedEdition(editionId = TODAY) {
  const audio = createAudioEpisode(editionId, { id: `${editionId}-ffffffffffff` })
  audio.storyOffsets.forEach((offset) => (offset.startSec += 3))
  return createEdition(editionId, { status: 'corrected', audio })
}

export function cacheEdition(runtime, edition) {
  runtime.queryClient.setQueryData(defineEditionQuery(runtime, edition.id).queryKey, edition)
}

export function cacheLatestEdition(runtime, edition = createEdition()) {
  cacheEdition(runtime, edition)
  runtime.queryClient.setQueryData(defineLatestEditionIdQuery(runtime).queryKey, edition.id)
}

/** Adds the record and the file of a download that has just completed. */
export function createDownload(runtime, episode = createEpisode()) {
  runtime.services.episodeFiles.fileNames.add(`${episode.id}.mp3`)
  addDownloadRecord({ episode, savedAt: Date.now() })
}
