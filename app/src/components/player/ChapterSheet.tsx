import type { ReactElement } from 'react'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { playChapter } from '@/lib/player/controller'
import { formatChapterTitle, formatDuration, roundToMinutes } from '@/lib/player/format'
import { useCurrentSectionId } from '@/lib/player/hooks'
import { type Timeline, toAudibleSec } from '@/lib/player/timeline'
import { useRuntime } from '@/lib/runtime/useRuntime'

type Props = { episode: Episode; timeline: Timeline; isOpen: boolean; onClose: () => void }

export function ChapterSheet({ episode, timeline, isOpen, onClose }: Props): ReactElement {
  const runtime = useRuntime()
  const currentSectionId = useCurrentSectionId(timeline)
  const { title, summary, hiddenNote } = strings.player.chapters
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ListGroup>
        {timeline.chapters.map(({ sectionId, startSec, durationSec }) => {
          const isCurrent = sectionId === currentSectionId
          const stories = episode.stories.filter((story) => story.sectionId === sectionId)
          return (
            <ListRow
              key={sectionId}
              aria-selected={isCurrent}
              icon={isCurrent ? 'volume-high' : 'play-outline'}
              title={formatChapterTitle(sectionId)}
              subtitle={summary(stories.length, roundToMinutes(durationSec))}
              trailing={
                <Text
                  variant={isCurrent ? 'bodyStrong' : 'body'}
                  color={isCurrent ? 'brand' : 'textSecondary'}
                  isTabular
                  isScaleCapped
                >
                  {formatDuration(toAudibleSec(timeline, startSec))}
                </Text>
              }
              onPress={() => {
                playChapter(runtime, episode, startSec)
                onClose()
              }}
            />
          )
        })}
      </ListGroup>
      {timeline.chapters.length < episode.chapters.length && (
        <Text variant="caption" color="textSecondary" isCentered>
          {hiddenNote}
        </Text>
      )}
    </Sheet>
  )
}
