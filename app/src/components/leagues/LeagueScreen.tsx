import type { ReactElement } from 'react'

import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Skeleton } from '@/components/ui/Skeleton'
import { findCachedLeague } from '@/lib/leagues/cache'
import { useLiveRanking } from '@/lib/leagues/useLiveRanking'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { radii } from '@/theme'

import { LeagueHeader } from './LeagueHeader'
import { LeagueMenu } from './LeagueMenu'
import { RankingList } from './RankingList'
import { RankingPlaceholder } from './RankingPlaceholder'

function HeaderSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="60%" height={29} />
      <Skeleton width="40%" height={14} />
      <Skeleton height={76} borderRadius={radii.card} />
    </>
  )
}

export function LeagueScreen({ leagueId }: { leagueId: string }): ReactElement {
  const { queryClient } = useRuntime()
  const { query, isLive } = useLiveRanking(leagueId)
  const ranking = query.data
  // The list supplies the name and the code while the ranking is loading, or has failed.
  const listedLeague = findCachedLeague(queryClient, leagueId)
  return (
    <Screen hasGlow>
      <NavigationHeader>{ranking && <LeagueMenu ranking={ranking} />}</NavigationHeader>
      {ranking ? (
        <RankingList ranking={ranking} query={query} isLive={isLive} />
      ) : (
        <ScreenScrollView>
          {listedLeague && <LeagueHeader league={listedLeague} />}
          <RankingPlaceholder query={query} headerSkeleton={!listedLeague && <HeaderSkeleton />} />
        </ScreenScrollView>
      )}
    </Screen>
  )
}
