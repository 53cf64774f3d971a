import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Story } from '@/api/types'
import { BookmarkButton } from '@/components/stories/BookmarkButton'
import { CorrectionNotes } from '@/components/stories/CorrectionNotes'
import { StoryHeadline } from '@/components/stories/StoryHeadline'
import { StoryOverline } from '@/components/stories/StoryOverline'
import { Takeaway } from '@/components/stories/Takeaway'
import { Button } from '@/components/ui/Button'
import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { useOpenLink } from '@/lib/links/useOpenLink'
import { openStory } from '@/lib/navigation/navigate'
import { spacing } from '@/theme'

import { SwipeCard } from './SwipeCard'

/** A shorter screen gets smaller type, so that a typical story fits without scrolling. */
const MIN_LARGE_TYPE_HEIGHT = 800

type Props = {
  story: Story
  pageUrl: string
  /** False while the card is moving, when a press belongs to a swipe. */
  isSettled: () => boolean
  onRefresh: () => Promise<unknown>
}

export function StorySwipeCard({ story, pageUrl, isSettled, onRefresh }: Props): ReactElement {
  const openLink = useOpenLink('inAppBrowser')
  const isNarrow = useIsNarrow()
  const isCompact = useWindowDimensions().height < MIN_LARGE_TYPE_HEIGHT || isNarrow
  const sourceButton = (
    <Button
      variant="outline"
      label={strings.reading.story.readOn(story.sourceName)}
      trailingIcon="open-outline"
      onPress={() => openLink(story.sourceUrl)}
    />
  )
  return (
    <SwipeCard footer={!isNarrow && sourceButton} onRefresh={onRefresh}>
      <View style={styles.topLine}>
        <StoryOverline story={story} style={styles.overline} />
        <BookmarkButton story={story} pageUrl={pageUrl} />
      </View>
      <PressableScale onPress={() => isSettled() && openStory(story)} style={styles.texts}>
        <StoryHeadline variant={isCompact ? 'sectionTitle' : 'headline'}>
          {story.headline}
        </StoryHeadline>
        <Text variant={isCompact ? 'body' : 'reading'} color="textSecondary">
          {story.summary}
        </Text>
      </PressableScale>
      <Takeaway text={story.takeaway} hasLabel isInsideCard />
      <CorrectionNotes corrections={story.corrections} editionId={story.editionId} />
      {isNarrow && sourceButton}
    </SwipeCard>
  )
}

const styles = StyleSheet.create({
  topLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  overline: { flex: 1 },
  texts: { flexGrow: 1, gap: spacing.md },
})
