import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { useBottomInset } from '@/components/ui/contentInsets'
import { strings } from '@/i18n'
import type { Episode } from '@/lib/episodes/episode'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { useTimeline } from '@/lib/player/hooks'
import { usePlayerStore } from '@/lib/player/playerStore'
import { spacing } from '@/theme'

import { Artwork } from './Artwork'
import { ChapterSheet } from './ChapterSheet'
import { CurrentStory } from './CurrentStory'
import { ProblemBanner } from './ProblemBanner'
import { Scrubber } from './Scrubber'
import { SpeedSheet } from './SpeedSheet'
import { TransportControls } from './TransportControls'

const MAX_COMPACT_HEIGHT = 700
const MIN_EQUAL_OPTIONS_WIDTH = 300

/** The controls are fixed to the bottom, so that a new headline does not move them. */
export function EpisodePlayer({ episode }: { episode: Episode }): ReactElement {
  const timeline = useTimeline(episode)
  const rate = usePlayerStore((state) => state.rate)
  const paddingBottom = useBottomInset() + spacing.md
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT
  const optionStyle = [styles.option, !useIsNarrow(MIN_EQUAL_OPTIONS_WIDTH) && styles.equalOption]
  const [openSheet, setOpenSheet] = useState<'speed' | 'chapters' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const { speed, chapters } = strings.player

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ProblemBanner episode={episode} />
        <Artwork />
        <CurrentStory episode={episode} timeline={timeline} />
      </ScrollView>
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        <Scrubber timeline={timeline} />
        <TransportControls episode={episode} />
      </View>
      <View style={[styles.options, { paddingBottom }]}>
        <Button
          variant="card"
          icon="speedometer-outline"
          label={speed.value(rate)}
          accessibilityLabel={speed.button(rate)}
          onPress={() => setOpenSheet('speed')}
          style={optionStyle}
        />
        <Button
          variant="card"
          icon="list"
          label={chapters.title}
          onPress={() => setOpenSheet('chapters')}
          style={optionStyle}
        />
      </View>
      <SpeedSheet isOpen={openSheet === 'speed'} onClose={closeSheet} />
      <ChapterSheet
        episode={episode}
        timeline={timeline}
        isOpen={openSheet === 'chapters'}
        onClose={closeSheet}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter },
  controls: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  compactControls: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.md },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  option: { flexGrow: 1, paddingHorizontal: spacing.md },
  equalOption: { flexBasis: 0 },
})
