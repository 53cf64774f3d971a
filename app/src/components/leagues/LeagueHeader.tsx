import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { MAX_MEMBER_COUNT } from '@/lib/leagues/rules'
import type { League } from '@/lib/leagues/types'

import { InviteCard } from './InviteCard'

export function LeagueHeader({ league }: { league: League }): ReactElement {
  return (
    <>
      <View>
        <Text role="heading" variant="headline" isScaleCapped>
          {league.name}
        </Text>
        <Text color="textSecondary">
          {strings.leagues.ranking.capacity(league.memberCount, MAX_MEMBER_COUNT)}
        </Text>
      </View>
      <InviteCard league={league} />
    </>
  )
}
