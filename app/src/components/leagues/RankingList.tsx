import type { UseQueryResult } from '@tanstack/react-query'
import { type ReactElement, useCallback, useMemo, useState } from 'react'
import { FlatList, type ListRenderItemInfo, StyleSheet, View, type ViewToken } from 'react-native'

import { useContentStyle } from '@/components/ui/contentInsets'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { Text } from '@/components/ui/Text'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { strings } from '@/i18n'
import { isCurrentPeriod } from '@/lib/leagues/periods'
import { buildRankingItems, type RankingItem } from '@/lib/leagues/rankingItems'
import { groupStandings } from '@/lib/leagues/standings'
import type { Period, Ranking } from '@/lib/leagues/types'
import { useQuizScores } from '@/lib/quiz/playedQuizzes'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

import { CardSegment } from './CardSegment'
import { LeagueHeader } from './LeagueHeader'
import { PinnedRow } from './PinnedRow'
import { RankingControls } from './RankingControls'
import { StandingRow } from './StandingRow'
import { UnplayedToggle } from './UnplayedToggle'

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 }
const RENDERED_VIEWPORT_COUNT = 7

type Props = { ranking: Ranking; query: UseQueryResult; isLive: boolean }

export function RankingList({ ranking, query, isLive }: Props): ReactElement {
  const today = useToday()
  const contentStyle = useContentStyle()
  const refreshControl = useRefreshControl(query.refetch)
  const [period, setPeriod] = useState<Period>('day')
  const { played, unplayed } = useMemo(() => groupStandings(ranking, period), [ranking, period])
  // Before anyone has played, a collapsed list would show no member at all.
  const [isExpanded, setIsExpanded] = useState(played.length === 0)
  const [isOwnRowVisible, setIsOwnRowVisible] = useState(false)
  const [pinnedRowHeight, setPinnedRowHeight] = useState(0)

  const isCurrent = isCurrentPeriod(period, ranking.date, today)
  const canPlay = !(today in useQuizScores()) && isCurrent
  const ownStanding = [...played, ...unplayed].find(({ isSelf }) => isSelf)
  const { yetToPlay, hadNotPlayed, rules } = strings.leagues.ranking
  const toggleLabel = isCurrent ? yetToPlay(unplayed.length) : hadNotPlayed(unplayed.length)

  const trackOwnRow = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<RankingItem>[] }) => {
      setIsOwnRowVisible(viewableItems.some(({ item }) => item.standing?.isSelf))
    },
    [],
  )

  function renderItem({ item }: ListRenderItemInfo<RankingItem>): ReactElement {
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.standing ? (
          <StandingRow standing={item.standing} canPlay={canPlay} />
        ) : (
          <UnplayedToggle label={toggleLabel} isExpanded={isExpanded} onChange={setIsExpanded} />
        )}
      </CardSegment>
    )
  }

  return (
    <>
      <FlatList
        role="list"
        data={buildRankingItems(played, unplayed, isExpanded)}
        renderItem={renderItem}
        windowSize={RENDERED_VIEWPORT_COUNT}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackOwnRow}
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <LeagueHeader league={ranking.league} />
            <StaleContentBanner query={query} updatedAt={ranking.asOf} />
            <RankingControls
              ranking={ranking}
              period={period}
              onPeriodChange={setPeriod}
              playedCount={played.length}
              isLive={isLive}
            />
          </View>
        }
        ListFooterComponentStyle={{ paddingBottom: pinnedRowHeight }}
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" isCentered>
            {rules[period]}
          </Text>
        }
      />
      {ownStanding && !isOwnRowVisible && (
        <PinnedRow onHeightChange={setPinnedRowHeight}>
          <StandingRow standing={ownStanding} canPlay={canPlay} isPinned />
        </PinnedRow>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
})
