import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { MembersScreen } from '@/components/leagues/MembersScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { isLeagueId } from '@/lib/leagues/rules'

export default function MembersRoute(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>()
  if (!isLeagueId(leagueId)) return <NotFoundScreen />
  return <MembersScreen key={leagueId} leagueId={leagueId} />
}
