import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { SectionId } from '@/api/types'
import { Chip } from '@/components/ui/Chip'
import { EdgeFade } from '@/components/ui/EdgeFade'
import { strings } from '@/i18n'
import type { SectionFilter } from '@/lib/reading/sectionFilter'
import { spacing, useColors } from '@/theme'

const FILTER_LABELS = { all: strings.reading.edition.allSections, ...strings.common.sectionTitles }

type Props = {
  sectionIds: SectionId[]
  filter: SectionFilter
  onFilterChange: (filter: SectionFilter) => void
  /** True while the bar is held at the top of the screen, with cards passing beneath it. */
  isStuck: boolean
  /** Controls that replace the header's while the bar is stuck. */
  leading: ReactNode
  trailing: ReactNode
}

export function SectionBar({
  sectionIds,
  filter,
  onFilterChange,
  isStuck,
  leading,
  trailing,
}: Props): ReactElement {
  const colors = useColors()
  const scrollRef = useRef<ScrollView>(null)
  const chipOffsetsRef = useRef(new Map<SectionFilter, number>())
  const filters: SectionFilter[] = ['all', ...sectionIds]

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(filter) ?? 0
    scrollRef.current?.scrollTo({ x: Math.max(chipOffset - spacing.xxl, 0) })
  }, [filter, isStuck])

  return (
    <View style={[styles.bar, isStuck && { backgroundColor: colors.background }]}>
      {isStuck && leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.scroller}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollsToTop={false}
        >
          <View
            role="radiogroup"
            aria-label={strings.reading.edition.sections}
            style={styles.chips}
          >
            {filters.map((value) => (
              <View
                key={value}
                onLayout={(event) => chipOffsetsRef.current.set(value, event.nativeEvent.layout.x)}
              >
                <Chip
                  label={FILTER_LABELS[value]}
                  isSelected={value === filter}
                  onPress={() => onFilterChange(value)}
                />
              </View>
            ))}
          </View>
        </ScrollView>
        {isStuck && leading && <EdgeFade edge="left" color="background" />}
        {isStuck && <EdgeFade edge="right" color="background" />}
      </View>
      {isStuck && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  scroller: { flex: 1 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  leading: { paddingLeft: spacing.gutter },
  trailing: { paddingLeft: spacing.xs, paddingRight: spacing.gutter },
})
