import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { openLeague } from '@/lib/leagues/navigation'
import { formatLeader } from '@/lib/leagues/standings'
import type { LeagueSummary } from '@/lib/leagues/types'
import { radii, spacing, useColors } from '@/theme'

import { RankTile } from './RankTile'

type Props = {
  league: LeagueSummary
  /** False for standings from an earlier day, which the card then omits. */
  isCurrent: boolean
}

type Content = { rank: number | null; playedCount: number; subtitle: string; footer: string }

function getContent({ league, isCurrent }: Props): Content {
  const { rank, playedCount, memberCount } = league
  if (isCurrent) {
    const subtitle = strings.leagues.playedCount(playedCount, memberCount)
    return { rank, playedCount, subtitle, footer: formatLeader(league) }
  }
  const { summary } = strings.leagues
  const subtitle = summary.memberCount(memberCount)
  return { rank: null, playedCount: 0, subtitle, footer: summary.notLoaded }
}

export function LeagueCard(props: Props): ReactElement {
  const colors = useColors()
  const { id, name, memberCount } = props.league
  const { rank, playedCount, subtitle, footer } = getContent(props)
  const spokenRank = rank === null ? [] : [strings.leagues.summary.spokenRank(rank)]
  const playedWidth = `${(100 * playedCount) / memberCount}%` as const
  return (
    <Card
      aria-label={[name, ...spokenRank, subtitle, footer].join('. ')}
      onPress={() => openLeague(id)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="tileTitle">{name}</Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
        <RankTile rank={rank} />
      </View>
      <View style={[styles.bar, { backgroundColor: colors.cardMuted }]}>
        <View style={[styles.bar, { width: playedWidth, backgroundColor: colors.brand }]} />
      </View>
      <View style={styles.footer}>
        <Icon name={playedCount > 0 ? 'trophy' : 'trophy-outline'} size={16} color="brand" />
        <Text variant="captionStrong" color="textSecondary" style={styles.footerText}>
          {footer}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, alignSelf: 'center', gap: 2 },
  bar: { height: 6, borderRadius: radii.pill },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  footerText: { flex: 1 },
})
