import type { ReactElement } from 'react'
import { KeyboardAvoidingView } from 'react-native'

import { NavigationHeader } from '@/components/ui/NavigationHeader'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { strings } from '@/i18n'
import { useLiveRanking } from '@/lib/leagues/useLiveRanking'

import { MemberList } from './MemberList'
import { RankingPlaceholder } from './RankingPlaceholder'

export function MembersScreen({ leagueId }: { leagueId: string }): ReactElement {
  const { query } = useLiveRanking(leagueId)
  return (
    <Screen>
      <NavigationHeader title={strings.leagues.members.title} />
      {query.data ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <MemberList ranking={query.data} query={query} />
        </KeyboardAvoidingView>
      ) : (
        <ScreenScrollView>
          <RankingPlaceholder query={query} />
        </ScreenScrollView>
      )}
    </Screen>
  )
}
