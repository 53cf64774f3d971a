import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { listCalendarWeeks } from '@/lib/archive/calendar'
import type { ArchiveMonth } from '@/lib/archive/useArchiveMonth'
import { useToday } from '@/lib/time/useClock'
import { DAYS_PER_WEEK } from '@/lib/time/week'
import { sizes, spacing } from '@/theme'

import { CalendarDay } from './CalendarDay'
import { MonthHeader } from './MonthHeader'

const CARD_PADDING = spacing.xs
/** On a narrower screen the card also takes the gutters, so that each day is a full touch target. */
const MIN_INSET_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.gutter + CARD_PADDING)

function DayGrid({ archive }: { archive: ArchiveMonth }): ReactElement {
  const today = useToday()
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {strings.archive.calendar.weekdayInitials.map((initial, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            <Text variant="caption" color="textSecondary" isCentered isScaleCapped>
              {initial}
            </Text>
          </View>
        ))}
      </View>
      {listCalendarWeeks(archive.month).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date && (
                <CalendarDay
                  date={date}
                  isToday={date === today}
                  hasEdition={archive.editions.some(({ id }) => id === date)}
                  isMonthLoaded={archive.query.data !== undefined}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

/** Omits the days when none can be opened, so that the explanation below stays on the screen. */
export function Calendar({ archive }: { archive: ArchiveMonth }): ReactElement {
  const hasDays = archive.query.isPending || archive.editions.length > 0
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WIDTH
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <MonthHeader archive={archive} />
      {hasDays && <DayGrid archive={archive} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING },
  grid: { paddingBottom: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.gutter, borderRadius: 0 },
  row: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  cell: { flex: 1 },
})
