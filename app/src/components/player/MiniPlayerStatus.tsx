import type { ReactElement } from 'react'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { formatDuration } from '@/lib/player/format'
import { useElapsedSec, usePlaybackProblem } from '@/lib/player/hooks'
import { usePlaybackStore } from '@/lib/player/playerStore'
import type { Timeline } from '@/lib/player/timeline'
import { formatDate } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'

type Props = { episode: Episode; timeline: Timeline }

/** The remaining time, or the cause of a stall. An earlier day's episode also gives its date. */
export function MiniPlayerStatus({ episode, timeline }: Props): ReactElement {
  const problem = usePlaybackProblem(episode)
  const isBuffering = usePlaybackStore((state) => state.status === 'buffering')
  const remainingSec = timeline.audibleDurationSec - useElapsedSec(timeline)
  const isToday = episode.editionId === useToday()

  function getStatus(): string {
    if (problem) return strings.player.problems[problem].summary
    return isBuffering
      ? strings.player.buffering
      : strings.player.timeLeft(formatDuration(remainingSec))
  }

  return (
    <Text variant="caption" color="onPrimary" isTabular isScaleCapped>
      {isToday ? getStatus() : `${formatDate(episode.editionId, 'D MMM')} · ${getStatus()}`}
    </Text>
  )
}
