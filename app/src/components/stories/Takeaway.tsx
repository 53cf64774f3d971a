import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { radii, spacing } from '@/theme'

type Props = { text: string; hasLabel?: boolean; isInsideCard?: boolean }

export function Takeaway({ text, hasLabel = false, isInsideCard = false }: Props): ReactElement {
  return (
    <Card
      fill={isInsideCard ? 'cardMuted' : 'card'}
      style={[styles.box, isInsideCard && styles.inner]}
    >
      {hasLabel && (
        <Text variant="label" color="brand">
          {strings.reading.story.takeaway}
        </Text>
      )}
      <Text variant={isInsideCard ? 'bodyMedium' : 'cardTitle'}>{text}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs },
  inner: { padding: spacing.md, borderRadius: radii.inner },
})
