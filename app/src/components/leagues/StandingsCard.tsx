import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { openLeague } from '@/lib/leagues/navigation'
import { formatSpokenStanding, getSummaryStandings } from '@/lib/leagues/standings'
import type { LeagueSummary } from '@/lib/leagues/types'
import { spacing } from '@/theme'

import { ROW_INSET, ROW_PADDING, StandingRow } from './StandingRow'

type Props = { league: LeagueSummary; isCurrent: boolean }

function formatStatus({ rank, playedCount, memberCount }: LeagueSummary): string {
  return rank === null
    ? strings.leagues.playedCount(playedCount, memberCount)
    : strings.leagues.summary.rank(rank, memberCount)
}

export function StandingsCard({ league, isCurrent }: Props): ReactElement {
  const standings = isCurrent ? getSummaryStandings(league) : []
  const status = isCurrent ? formatStatus(league) : strings.leagues.summary.notLoaded
  return (
    <Card
      aria-label={[league.name, status, ...standings.map(formatSpokenStanding)].join('. ')}
      onPress={() => openLeague(league.id)}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="cardTitle" style={styles.text}>
          {league.name}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {status}
        </Text>
      </View>
      <View aria-hidden>
        {standings.map((standing) => (
          <StandingRow key={standing.userId} standing={standing} />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: ROW_INSET },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: ROW_PADDING,
    paddingBottom: spacing.sm,
  },
  text: { maxWidth: '100%' },
})
