import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition, Story } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { PressableScale } from '@/components/ui/PressableScale'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useOpenLink } from '@/lib/links/useOpenLink'
import { openStory } from '@/lib/navigation/navigate'
import { sizes, spacing } from '@/theme'

import { BookmarkButton } from './BookmarkButton'
import { SourceLabel } from './SourceLabel'
import { StoryHeadline } from './StoryHeadline'
import { Takeaway } from './Takeaway'

type Props = { edition: Edition; story: Story }

export function StoryCard({ edition, story }: Props): ReactElement {
  const openLink = useOpenLink('inAppBrowser')
  const isTopStory = story.id === edition.sharpestStoryId
  const isCorrected = story.corrections.length > 0
  return (
    <Card role="article" style={styles.card}>
      <PressableScale onPress={() => openStory(story)} style={styles.body}>
        {(isTopStory || isCorrected) && (
          <View style={styles.tags}>
            {isTopStory && <Tag label={strings.reading.story.topStory} />}
            {isCorrected && <Tag tone="warning" label={strings.reading.story.corrected} />}
          </View>
        )}
        {isTopStory ? (
          <StoryHeadline variant="sectionTitle">{story.headline}</StoryHeadline>
        ) : (
          <Text variant="cardTitle">{story.headline}</Text>
        )}
        <Text color="textSecondary">{story.summary}</Text>
        <Takeaway text={story.takeaway} isInsideCard />
      </PressableScale>
      <View style={styles.footer}>
        <PressableScale
          role="link"
          aria-label={strings.reading.story.readOn(story.sourceName)}
          onPress={() => openLink(story.sourceUrl)}
          style={styles.source}
        >
          <SourceLabel name={story.sourceName} />
        </PressableScale>
        <BookmarkButton story={story} pageUrl={edition.pageUrl} style={styles.bookmark} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  body: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  source: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  bookmark: { marginRight: -spacing.md },
})
