import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { spacing, useColors } from '@/theme'

import { WeekStrip } from './WeekStrip'

const labels = strings.quiz.streak

function getStreakTitle(streak: Schemas['StreakResponse'] | undefined): string {
  if (!streak) return labels.unknown
  return streak.current > 0 ? labels.length(streak.current) : labels.none
}

/** `isSending` hides the streak's length while a submission is about to change it. */
export function StreakCard({ isSending = false }: { isSending?: boolean }): ReactElement {
  const colors = useColors()
  const streak = useProfileQuery().data?.streak
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.row}>
          {isSending ? (
            <ActivityIndicator color={colors.brand} />
          ) : (
            <Icon name="flame" color="brand" />
          )}
          <Text role="heading" variant="cardTitle" style={styles.title}>
            {isSending ? strings.quiz.status.sending : getStreakTitle(streak)}
          </Text>
        </View>
        {streak && streak.best > 0 && (
          <Text variant="caption" color="textSecondary">
            {labels.best(streak.best)}
          </Text>
        )}
      </View>
      <WeekStrip />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, maxWidth: '100%' },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
})
