import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { Story } from '@/api/types'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatStoryDate } from '@/lib/reading/labels'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

type Props = { story: Story; isDated?: boolean; style?: StyleProp<ViewStyle> }

/** The line above a headline: its section, its date and the "Corrected" tag. */
export function StoryOverline({ story, isDated = false, style }: Props): ReactElement {
  const today = useToday()
  return (
    <View style={[styles.overline, style]}>
      <Text variant="label" color="brand">
        {strings.common.sectionTitles[story.sectionId]}
      </Text>
      {isDated && (
        <Text variant="caption" color="textSecondary">
          {formatStoryDate(story.editionId, today)}
        </Text>
      )}
      {story.corrections.length > 0 && (
        <Tag tone="warning" label={strings.reading.story.corrected} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
})
