import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'

import { roundToMinutes } from './format'
import { useTimeline } from './hooks'
import { isPlaybackActive, usePlaybackStore, usePlayerStore } from './playerStore'
import { getRemainingSec, isAtEnd } from './timeline'

type ListenPrompt = { title: string; isPlaying: boolean; isLoaded: boolean }

/** What an edition's listen card says. It changes at most once a minute during playback. */
export function useListenPrompt(episode: Episode): ListenPrompt {
  const { start, resume, playing, again } = strings.player.listen
  const currentEpisode = usePlayerStore((state) => state.episode)
  const isCurrent = currentEpisode?.editionId === episode.editionId
  const timeline = useTimeline(isCurrent ? currentEpisode : episode)
  const isPlaying = usePlaybackStore((state) => isCurrent && isPlaybackActive(state))
  const isLoaded = usePlaybackStore((state) => isCurrent && state.session !== null)
  const title = usePlaybackStore((state) => {
    const positionSec = isCurrent ? state.positionSec : 0
    if (isAtEnd(timeline, positionSec)) return again
    const minutes = roundToMinutes(getRemainingSec(timeline, positionSec))
    if (isPlaying) return playing(minutes)
    return positionSec > 0 ? resume(minutes) : start(minutes)
  })
  return { title, isPlaying, isLoaded }
}
