import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { useIsOnline } from '@/lib/network/connectivity'
import { useDailyAttempts } from '@/lib/quiz/dailyAttempts'
import { summariseStreak } from '@/lib/quiz/streakSummary'
import { useToday } from '@/lib/time/useClock'
import { spacing, useColors } from '@/theme'

import { WeekStrip } from './WeekStrip'

/** `isSending` hides the streak's length while a submission is about to change it. */
export function StreakCard({ isSending = false }: { isSending?: boolean }): ReactElement {
  const colors = useColors()
  const today = useToday()
  const { data: profile, isError } = useProfileQuery()
  const isProfileStale = !useIsOnline() || isError
  const isTodayQueued = useDailyAttempts()[today]?.status === 'queued'
  const { title, note } = isSending
    ? { title: strings.quiz.status.sending, note: null }
    : summariseStreak(profile, { today, isProfileStale, isTodayQueued })
  const bestStreak = profile?.streak.best ?? 0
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
            {title}
          </Text>
        </View>
        {bestStreak > 0 && (
          <Text variant="caption" color="textSecondary">
            {strings.quiz.streak.best(bestStreak)}
          </Text>
        )}
      </View>
      <WeekStrip />
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, maxWidth: '100%' },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
})
