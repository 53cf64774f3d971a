import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useDailyAttempts } from '@/lib/quiz/dailyAttempts'
import { formatWeekday } from '@/lib/quiz/format'
import { type DayStatus, getWeekDays } from '@/lib/quiz/week'
import { useToday } from '@/lib/time/useClock'
import { type ColorName, radii, spacing, useColors } from '@/theme'

const MARKER_SIZE = 32

const MARKER_COLORS: Record<DayStatus, { fill: ColorName; border: ColorName }> = {
  counted: { fill: 'brand', border: 'brand' },
  queued: { fill: 'warningSubtle', border: 'warning' },
  today: { fill: 'brandSubtle', border: 'brand' },
  missed: { fill: 'cardMuted', border: 'cardMuted' },
  upcoming: { fill: 'cardMuted', border: 'cardMuted' },
}

export function WeekStrip(): ReactElement {
  const colors = useColors()
  const today = useToday()
  const days = getWeekDays(useDailyAttempts(), today)
  return (
    <View style={styles.week}>
      {days.map(({ date, status }) => {
        const { fill, border } = MARKER_COLORS[status]
        const weekday = formatWeekday(date)
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${weekday}, ${strings.quiz.streak.days[status]}`}
            style={styles.day}
          >
            <View
              style={[
                styles.marker,
                { backgroundColor: colors[fill], borderColor: colors[border] },
              ]}
            >
              {status === 'counted' && <Icon name="checkmark-sharp" size={18} color="onPrimary" />}
              {status === 'queued' && <Icon name="hourglass" size={15} color="warning" />}
            </View>
            <Text
              variant={date === today ? 'captionStrong' : 'caption'}
              color={date === today ? 'textPrimary' : 'textSecondary'}
              isScaleCapped
            >
              {weekday[0]}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
})
