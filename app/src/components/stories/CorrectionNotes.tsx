import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Correction } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatTimestamp } from '@/lib/time/format'
import type { IsoDate } from '@/lib/time/ist'
import { spacing } from '@/theme'

type Props = { corrections: Correction[]; editionId: IsoDate }

export function CorrectionNotes({ corrections, editionId }: Props): ReactElement[] {
  return corrections.map(({ id, createdAt, note }) => (
    <Card key={id} accessible fill="warningSubtle" style={styles.note}>
      <Text variant="captionStrong" color="warning">
        {strings.reading.story.correction(formatTimestamp(createdAt, editionId))}
      </Text>
      <Text>{note}</Text>
    </Card>
  ))
}

const styles = StyleSheet.create({ note: { gap: spacing.xs } })
