import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Edition, Section } from '@/api/types'
import { Icon } from '@/components/ui/Icon'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatTimestamp } from '@/lib/time/format'
import { spacing } from '@/theme'

type Props = { edition: Edition; section: Section }

export function ReviewTags({ edition, section: { reviewedAt } }: Props): ReactElement {
  const { markets, story } = strings.reading
  return (
    <View style={styles.tags}>
      {reviewedAt === null ? (
        <Tag tone="warning" label={markets.awaitingReview} />
      ) : (
        <View style={styles.reviewed}>
          <Icon name="checkmark-circle" size={16} color="brand" />
          <Text variant="captionStrong" color="brand" style={styles.reviewedText}>
            {markets.reviewed(formatTimestamp(reviewedAt, edition.id))}
          </Text>
        </View>
      )}
      {edition.marketCorrections.length > 0 && <Tag tone="warning" label={story.corrected} />}
    </View>
  )
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  reviewed: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  reviewedText: { flexShrink: 1 },
})
