import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { formatPeriod, isCurrentPeriod } from '@/lib/leagues/periods'
import type { Period, Ranking } from '@/lib/leagues/types'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

const PERIODS: Period[] = ['day', 'week']

type Props = {
  ranking: Ranking
  period: Period
  onPeriodChange: (period: Period) => void
  playedCount: number
  isLive: boolean
}

export function RankingControls({
  ranking: { date, entries },
  period,
  onPeriodChange,
  playedCount,
  isLive,
}: Props): ReactElement {
  const today = useToday()
  const formatPlayedCount = isCurrentPeriod(period, date, today)
    ? strings.leagues.playedCount
    : strings.leagues.pastPlayedCount
  return (
    <>
      <SegmentedControl
        label={strings.leagues.ranking.period}
        options={PERIODS.map((value) => ({ value, label: formatPeriod(value, date, today) }))}
        value={period}
        onChange={onPeriodChange}
      />
      <View style={styles.status}>
        <Text variant="caption" color="textSecondary" style={styles.playedCount}>
          {formatPlayedCount(playedCount, entries.length)}
        </Text>
        {isLive && (
          <>
            <Icon name="ellipse" size={10} color="positive" />
            <Text variant="captionStrong" color="positive">
              {strings.leagues.ranking.live}
            </Text>
          </>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  playedCount: { flex: 1 },
})
