import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import type { LeagueList } from '@/lib/leagues/types'
import { goToTab } from '@/lib/navigation/navigate'
import { useQuizScores } from '@/lib/quiz/playedQuizzes'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

import { LeagueCard } from './LeagueCard'

type Props = { list: LeagueList; onCreate: () => void; onJoin: () => void }

export function LeagueCards({ list, onCreate, onJoin }: Props): ReactElement {
  const today = useToday()
  const isCurrent = list.date === today
  const isRanked = isCurrent && list.leagues.some(({ rank }) => rank !== null)
  const hasPlayed = today in useQuizScores() || isRanked
  const { create, join, row } = strings.leagues
  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="card"
          icon="add"
          label={create.shortTitle}
          accessibilityLabel={create.title}
          onPress={onCreate}
          style={styles.action}
        />
        <Button
          variant="card"
          icon="key-outline"
          label={join.shortTitle}
          accessibilityLabel={join.title}
          onPress={onJoin}
          style={styles.action}
        />
      </View>
      {!hasPlayed && (
        <Banner
          icon="flash"
          message={strings.leagues.list.playPrompt}
          action={{ label: row.play, onPress: () => goToTab('/quiz') }}
        />
      )}
      {list.leagues.map((league) => (
        <LeagueCard key={league.id} league={league} isCurrent={isCurrent} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.xs },
})
