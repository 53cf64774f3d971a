import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { CaughtUp } from '@/components/edition/CaughtUp'
import { Disclaimer } from '@/components/edition/Disclaimer'
import { EditionHeader } from '@/components/edition/EditionHeader'
import { ReaderModeButton } from '@/components/edition/ReaderModeButton'
import type { ReaderProps } from '@/components/edition/types'
import { MarketOverview } from '@/components/markets/MarketOverview'
import { ListenButton } from '@/components/player/ListenButton'
import { Button } from '@/components/ui/Button'
import { useBottomInset } from '@/components/ui/contentInsets'
import { Screen } from '@/components/ui/Screen'
import { strings } from '@/i18n'
import { useTabReselection } from '@/lib/navigation/useTabReselection'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { findCardIndex, listCards, type ReaderCard } from '@/lib/reading/cards'
import { formatCardPosition } from '@/lib/reading/labels'
import { setCurrentCardId, useCurrentCardId } from '@/lib/reading/positionStore'
import { useServices } from '@/lib/runtime/useRuntime'
import { spacing } from '@/theme'

import { CardPager } from './CardPager'
import { StorySwipeCard } from './StorySwipeCard'
import { SwipeCard } from './SwipeCard'
import { SwipeProgress } from './SwipeProgress'

export function SwipeReader({
  edition,
  isPushed,
  notices,
  offer,
  onRefresh,
}: ReaderProps): ReactElement {
  const { accessibility } = useServices()
  const bottomInset = useBottomInset()
  const hiddenSections = usePreferencesStore((preferences) => preferences.hiddenSections)
  const cards = listCards(edition, hiddenSections)
  const index = findCardIndex(edition, cards, useCurrentCardId(edition.id))

  function showCard(newIndex: number): void {
    const card = cards[newIndex]
    if (!card) return
    setCurrentCardId(edition.id, card.id)
    const position = formatCardPosition(cards, newIndex)
    accessibility.announce(card.kind === 'story' ? `${position}. ${card.story.headline}` : position)
  }

  useTabReselection(() => showCard(0))

  function renderCard(card: ReaderCard, isSettled: () => boolean): ReactElement {
    switch (card.kind) {
      case 'story':
        return (
          <StorySwipeCard
            story={card.story}
            pageUrl={edition.pageUrl}
            isSettled={isSettled}
            onRefresh={onRefresh}
          />
        )
      case 'markets':
        return (
          <SwipeCard onRefresh={onRefresh}>
            <MarketOverview edition={edition} section={card.section} isInsideCard />
          </SwipeCard>
        )
      case 'end':
        return (
          <SwipeCard onRefresh={onRefresh}>
            <CaughtUp edition={edition} />
            {!isPushed && (
              <Button
                variant="text"
                label={strings.reading.caughtUp.browseArchive}
                onPress={() => router.navigate('/archive')}
              />
            )}
            <Disclaimer />
          </SwipeCard>
        )
    }
  }

  return (
    <Screen hasGlow>
      <View style={[styles.reader, { paddingBottom: bottomInset + spacing.lg }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.header}
          contentContainerStyle={styles.headerContent}
        >
          <EditionHeader
            date={edition.id}
            isPushed={isPushed}
            compactTitle={formatCardPosition(cards, index)}
          >
            <ListenButton edition={edition} />
            <ReaderModeButton targetMode="list" />
          </EditionHeader>
          {offer}
          {notices}
        </ScrollView>
        <SwipeProgress index={index} count={cards.length} onIndexChange={showCard} />
        <CardPager
          key={hiddenSections.join()}
          cards={cards}
          index={index}
          onIndexChange={showCard}
          renderCard={renderCard}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  reader: { flex: 1, overflow: 'hidden' },
  // With large text, banners scroll instead of taking the card's space.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  headerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
