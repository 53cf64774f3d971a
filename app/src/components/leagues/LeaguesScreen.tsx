import { type ReactElement, useState } from 'react'

import { Banner } from '@/components/ui/Banner'
import { ErrorState } from '@/components/ui/ErrorState'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { TabScreen } from '@/components/ui/TabScreen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { strings } from '@/i18n'
import { evictFromList } from '@/lib/leagues/cache'
import { openLeague } from '@/lib/leagues/navigation'
import { useLeagueListQuery } from '@/lib/leagues/queries'
import type { League } from '@/lib/leagues/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { formatLongDate } from '@/lib/time/format'
import { useToday } from '@/lib/time/useClock'

import { CreateSheet } from './CreateSheet'
import { EmptyLeagues } from './EmptyLeagues'
import { JoinSheet } from './JoinSheet'
import { LeagueCards } from './LeagueCards'
import { LeagueCardsSkeleton } from './LeagueCardsSkeleton'

export function LeaguesScreen(): ReactElement {
  const { queryClient } = useRuntime()
  const query = useLeagueListQuery()
  const today = useToday()
  const [activeSheet, setActiveSheet] = useState<'create' | 'join' | null>(null)
  const list = query.data
  const { title, removed, dismiss } = strings.leagues.list

  function closeSheet(): void {
    setActiveSheet(null)
  }

  function showLeague(league: League): void {
    closeSheet()
    openLeague(league.id)
  }

  function renderContent(): ReactElement {
    if (!list && query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />
    if (!list) return <LeagueCardsSkeleton />
    const actions = {
      onCreate: () => setActiveSheet('create'),
      onJoin: () => setActiveSheet('join'),
    }
    if (list.leagues.length === 0) return <EmptyLeagues {...actions} />
    return <LeagueCards list={list} {...actions} />
  }

  return (
    <TabScreen onRefresh={query.refetch}>
      <TitleHeader title={title} overline={formatLongDate(today)} />
      <StaleContentBanner query={query} updatedAt={list?.asOf} />
      {list?.removals.map(({ id, name }) => (
        <Banner
          key={id}
          icon="information-circle-outline"
          message={removed(name)}
          action={{ label: dismiss, onPress: () => evictFromList(queryClient, id) }}
        />
      ))}
      {renderContent()}
      <CreateSheet isOpen={activeSheet === 'create'} onClose={closeSheet} onSuccess={showLeague} />
      <JoinSheet isOpen={activeSheet === 'join'} onClose={closeSheet} onSuccess={showLeague} />
    </TabScreen>
  )
}
