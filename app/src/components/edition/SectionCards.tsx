import { memo, type ReactElement } from 'react'
import { type LayoutRectangle, StyleSheet, View } from 'react-native'

import type { Edition, Section } from '@/api/types'
import { MarketOverview } from '@/components/markets/MarketOverview'
import { StoryCard } from '@/components/stories/StoryCard'
import { SectionHeading } from '@/components/ui/SectionHeading'
import { strings } from '@/i18n'
import { listSectionCards } from '@/lib/reading/cards'
import { spacing } from '@/theme'

type Props = {
  edition: Edition
  section: Section
  onCardLayout: (cardId: string, layout: LayoutRectangle) => void
}

/** Has no wrapper, so the layouts of every section's cards share one origin. */
export const SectionCards = memo(function SectionCards({
  edition,
  section,
  onCardLayout,
}: Props): ReactElement[] {
  return listSectionCards(section).map((card, index) => (
    <View
      key={card.id}
      onLayout={(event) => onCardLayout(card.id, event.nativeEvent.layout)}
      style={styles.item}
    >
      {card.kind === 'markets' && <MarketOverview edition={edition} section={section} />}
      {card.kind === 'story' && index === 0 && (
        <SectionHeading
          title={strings.common.sectionTitles[section.id]}
          detail={strings.reading.storyCount(section.stories.length)}
        />
      )}
      {card.kind === 'story' && <StoryCard edition={edition} story={card.story} />}
    </View>
  ))
})

const styles = StyleSheet.create({ item: { gap: spacing.md } })
