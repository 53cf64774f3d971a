import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SkeletonGroup } from '@/components/ui/Skeleton'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { strings } from '@/i18n'
import { useLeagueListQuery } from '@/lib/leagues/queries'
import { goToTab } from '@/lib/navigation/navigate'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

import { RankingSkeleton } from './RankingSkeleton'
import { StandingsCard } from './StandingsCard'

/** Today's leaders and the reader's rank in each league, for the quiz result. */
export function LeagueStandings(): ReactElement {
  const query = useLeagueListQuery()
  const today = useToday()
  const list = query.data
  const { notLoaded, promptTitle, promptMessage } = strings.leagues.summary

  if (!list && query.isError) {
    const action = { label: strings.common.staleContent.retry, onPress: () => void query.refetch() }
    return <Banner tone="warning" icon="trophy-outline" message={notLoaded} action={action} />
  }
  if (!list) {
    return (
      <SkeletonGroup>
        <RankingSkeleton rowCount={2} />
      </SkeletonGroup>
    )
  }
  if (list.leagues.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title={promptTitle}
          subtitle={promptMessage}
          onPress={() => goToTab('/leagues')}
        />
      </ListGroup>
    )
  }
  return (
    <View style={styles.cards}>
      <StaleContentBanner query={query} updatedAt={list.asOf} />
      {list.leagues.map((league) => (
        <StandingsCard key={league.id} league={league} isCurrent={list.date === today} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } })
