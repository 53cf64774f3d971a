import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { Edition, SectionId } from '@/api/types'
import { ListenCard } from '@/components/player/ListenCard'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { useBottomInset, useContentStyle } from '@/components/ui/contentInsets'
import { HeaderGlow } from '@/components/ui/HeaderGlow'
import { Screen } from '@/components/ui/Screen'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { strings } from '@/i18n'
import { listStories, listVisibleSections } from '@/lib/editions/sections'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { findCardIndex, listCards } from '@/lib/reading/cards'
import { formatEditionLength } from '@/lib/reading/labels'
import { findCurrentCardId, setCurrentCardId } from '@/lib/reading/positionStore'
import { filterSections, type SectionFilter } from '@/lib/reading/sectionFilter'
import { floatingShadow, radii, spacing } from '@/theme'

import { ArchiveButton } from './ArchiveButton'
import { BackButton } from './BackButton'
import { CaughtUp } from './CaughtUp'
import { Disclaimer } from './Disclaimer'
import { EditionHeader } from './EditionHeader'
import { ReaderModeButton } from './ReaderModeButton'
import { SectionBar } from './SectionBar'
import { SectionCards } from './SectionCards'
import type { ReaderProps } from './types'
import { useListScroll } from './useListScroll'

/** Undefined for the first card, so that the list opens with its header visible. */
function findInitialCardId(edition: Edition, hiddenSections: SectionId[]): string | undefined {
  const cards = listCards(edition, hiddenSections)
  const index = findCardIndex(edition, cards, findCurrentCardId(edition.id))
  return index === 0 ? undefined : cards[index]?.id
}

export function EditionList({
  edition,
  isPushed,
  notices,
  offer,
  onRefresh,
}: ReaderProps): ReactElement {
  const hiddenSections = usePreferencesStore((preferences) => preferences.hiddenSections)
  const [filter, setFilter] = useState<SectionFilter>('all')
  const visibleSections = listVisibleSections(edition, hiddenSections)
  const { appliedFilter, sections, nextSection, cardIds } = filterSections(visibleSections, filter)

  const { scrollRef, headerVisibility, ...scroll } = useListScroll({
    cardIds,
    initialCardId: findInitialCardId(edition, hiddenSections),
    onScrollToCard: (cardId) => setCurrentCardId(edition.id, cardId),
  })
  const glowStyle = useAnimatedStyle(() => ({ opacity: headerVisibility.get() }))
  const contentStyle = useContentStyle()
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh)
  const modeButton = <ReaderModeButton targetMode="swipe" />

  function changeFilter(newFilter: SectionFilter): void {
    const [firstCardId] = filterSections(visibleSections, newFilter).cardIds
    if (firstCardId !== undefined) setCurrentCardId(edition.id, firstCardId)
    setFilter(newFilter)
    scroll.scrollToFirstCard()
  }

  return (
    <Screen>
      <Animated.View style={[styles.glow, glowStyle]}>
        <HeaderGlow />
      </Animated.View>
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={[1]}
        // A banner that appears in the hidden header must not move the text being read.
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        refreshControl={refreshControl}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={16}
      >
        <View onLayout={scroll.handleHeaderLayout} style={styles.header}>
          <EditionHeader date={edition.id} isPushed={isPushed}>
            {!isPushed && <ArchiveButton />}
            {modeButton}
          </EditionHeader>
          {offer}
          {notices}
          <ListenCard
            edition={edition}
            subtitle={formatEditionLength(listStories(visibleSections))}
          />
        </View>
        <SectionBar
          sectionIds={visibleSections.map((section) => section.id)}
          filter={appliedFilter}
          onFilterChange={changeFilter}
          isStuck={scroll.isHeaderHidden}
          leading={isPushed && <BackButton />}
          trailing={modeButton}
        />
        <View style={contentStyle}>
          {sections.map((section) => (
            <SectionCards
              // A new filter remounts the cards, so that each reports its layout again.
              key={`${filter}/${section.id}`}
              edition={edition}
              section={section}
              onCardLayout={scroll.handleCardLayout}
            />
          ))}
          {nextSection ? (
            <Button
              variant="card"
              label={strings.reading.edition.nextSection(
                strings.common.sectionTitles[nextSection.id],
              )}
              trailingIcon="arrow-forward"
              onPress={() => changeFilter(nextSection.id)}
            />
          ) : (
            <View onLayout={(event) => scroll.handleCardLayout('end', event.nativeEvent.layout)}>
              <Card>
                <CaughtUp edition={edition} />
              </Card>
            </View>
          )}
          <Disclaimer />
        </View>
      </ScrollView>
      {scroll.isHeaderHidden && (
        <View style={[styles.floatingOffer, { bottom: bottomInset + spacing.sm }]}>{offer}</View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  floatingOffer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radii.card,
    boxShadow: floatingShadow,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter },
})
