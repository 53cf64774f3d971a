import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme'

type Props = { artwork: ReactNode; overline: string; title: string; detail?: string }

export function BadgeCard({ artwork, overline, title, detail }: Props): ReactElement {
  return (
    <Card accessible style={styles.card}>
      {artwork}
      <View style={styles.texts}>
        <Text variant="label" color="brand">
          {overline}
        </Text>
        <Text variant="cardTitle">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
})
