import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { EditionSummary } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { openEdition } from '@/lib/archive/navigation'
import { formatLongDate, formatShortDate } from '@/lib/time/format'
import { spacing } from '@/theme'

type Props = { edition: EditionSummary; isToday: boolean; score: number | undefined }

export function EditionTile({ edition, isToday, score }: Props): ReactElement {
  const spokenScores = score === undefined ? [] : [strings.archive.spokenScore(score)]
  return (
    <Card
      aria-label={[formatLongDate(edition.id), edition.headline, ...spokenScores].join('. ')}
      onPress={() => openEdition(edition.id)}
      style={styles.tile}
    >
      <Text variant="label" color={isToday ? 'brand' : 'textSecondary'}>
        {isToday ? strings.archive.today : formatShortDate(edition.id)}
      </Text>
      <Text variant="tileTitle" style={styles.headline}>
        {edition.headline}
      </Text>
      {score !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {strings.archive.score(score)}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: 14 },
  headline: { flexGrow: 1, fontSize: 16, lineHeight: 21 },
})
