import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { formatStoryDate } from '@/lib/reading/labels'
import { getIstDate } from '@/lib/time/ist'
import { useToday } from '@/lib/time/useClock'
import type { VoicesPiece } from '@/lib/voices/types'
import { spacing, type TextVariant } from '@/theme'

const MIN_HEADLINE_WIDTH = 300

function useTitleVariant(): TextVariant {
  const narrowVariant = useIsNarrow(MIN_HEADLINE_WIDTH) ? 'sectionTitle' : 'headline'
  return useIsNarrow() ? narrowVariant : 'screenTitle'
}

export function PieceHeader({ piece }: { piece: VoicesPiece }): ReactElement {
  const date = formatStoryDate(getIstDate(piece.publishedAt), useToday())
  const titleVariant = useTitleVariant()
  const { categories, readingTime, reader } = strings.voices
  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.wrapping]}>
        <Tag label={categories[piece.category]} />
        <Text variant="caption" color="textSecondary">
          {date}, {readingTime(piece.readingMinutes)}
        </Text>
      </View>
      <Text role="heading" variant={titleVariant} selectable>
        {piece.title}
      </Text>
      <View>
        <Text variant="cardTitle">{piece.sourcePerson}</Text>
        <Text color="textSecondary">{piece.sourceOutlet}</Text>
      </View>
      <View style={styles.row}>
        <Icon name="sparkles" size={14} color="brand" />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {reader.writtenWithAi}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  note: { flex: 1 },
})
