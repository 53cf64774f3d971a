import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { LeagueScreen } from '@/components/leagues/LeagueScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { isLeagueId } from '@/lib/leagues/rules'

export default function LeagueRoute(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>()
  if (!isLeagueId(leagueId)) return <NotFoundScreen />
  return <LeagueScreen key={leagueId} leagueId={leagueId} />
}
