import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { WeekStrip } from '@/components/quiz/WeekStrip'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import type { Profile } from '@/lib/account/queries'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { spacing } from '@/theme'

const MIN_THREE_COLUMN_WIDTH = 260

export function StatsCard({ profile }: { profile: Profile | undefined }): ReactElement {
  const isStacked = useIsNarrow(MIN_THREE_COLUMN_WIDTH)
  const labels = strings.profile.stats
  const stats = [
    { label: labels.currentStreak, value: profile?.streak.current },
    { label: labels.bestStreak, value: profile?.streak.best },
    { label: labels.quizzesPlayed, value: profile?.quizzesPlayed },
  ]
  return (
    <Card style={styles.card}>
      <View style={[styles.stats, !isStacked && styles.columns]}>
        {stats.map(({ label, value = labels.unknown }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={isStacked ? styles.row : styles.column}
          >
            <Text variant="screenTitle" isTabular isScaleCapped>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <WeekStrip />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  stats: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  row: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
})
