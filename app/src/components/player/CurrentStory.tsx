import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { openStory } from '@/lib/navigation/navigate'
import { formatChapterTitle } from '@/lib/player/format'
import { useCurrentSectionId, useCurrentStory, useIsFinished } from '@/lib/player/hooks'
import type { Timeline } from '@/lib/player/timeline'
import { formatEditionDate } from '@/lib/reading/labels'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

const { credit, finished, greeting, markets, openStoryHint } = strings.player

type Props = { episode: Episode; timeline: Timeline }

/** What is being read now. A story opens on a press. */
export function CurrentStory({ episode, timeline }: Props): ReactElement {
  const today = useToday()
  const isNarrow = useIsNarrow()
  const isFinished = useIsFinished(timeline)
  const sectionId = useCurrentSectionId(timeline)
  const story = useCurrentStory(episode, sectionId)

  function getTitle(): string {
    if (story) return story.headline
    if (isFinished) return finished
    return sectionId ? markets : greeting
  }

  const content = (
    <>
      <View style={styles.overline}>
        <Text variant="label" color="brand" isScaleCapped>
          {formatChapterTitle(sectionId)}
        </Text>
        {story && <Icon name="chevron-forward" size={13} color="brand" />}
      </View>
      <Text variant={isNarrow ? 'tileTitle' : 'sectionTitle'}>{getTitle()}</Text>
      <Text variant="caption" color="textSecondary">
        {credit(formatEditionDate(episode.editionId, today))}
      </Text>
    </>
  )
  if (!story) return <View style={styles.block}>{content}</View>
  return (
    <PressableScale
      accessibilityHint={openStoryHint}
      onPress={() => openStory({ id: story.id, editionId: episode.editionId })}
      style={styles.block}
    >
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  block: { gap: 6, paddingHorizontal: spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
