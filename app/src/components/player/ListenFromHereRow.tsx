import type { ReactElement } from 'react'

import type { Edition } from '@/api/types'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { extractEpisode, findEpisodeStory } from '@/lib/episodes/episode'
import { formatDuration } from '@/lib/player/format'
import { playAndOpenPlayer } from '@/lib/player/openPlayer'
import { buildTimeline, toAudibleSec } from '@/lib/player/timeline'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { useRuntime } from '@/lib/runtime/useRuntime'

type Props = { edition: Edition; storyId: string }

export function ListenFromHereRow({ edition, storyId }: Props): ReactElement | null {
  const runtime = useRuntime()
  const hiddenSections = usePreferencesStore((state) => state.hiddenSections)
  const episode = extractEpisode(edition)
  const story = episode && findEpisodeStory(episode, storyId)
  if (!story) return null

  const { fromHere, startsAt, skipped, hiddenSection } = strings.player.listen
  if (hiddenSections.includes(story.sectionId)) {
    const subtitle = hiddenSection(strings.common.sectionTitles[story.sectionId])
    return <ListRow icon="headset-outline" title={skipped} subtitle={subtitle} />
  }
  const audibleStartSec = toAudibleSec(buildTimeline(episode, hiddenSections), story.startSec)
  return (
    <ListRow
      icon="headset-outline"
      title={fromHere}
      subtitle={startsAt(formatDuration(audibleStartSec))}
      trailing={<Icon name="play" size={18} color="textSecondary" />}
      onPress={() => playAndOpenPlayer(runtime, episode, storyId)}
    />
  )
}
