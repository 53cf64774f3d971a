import type { UseQueryResult } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { useContentStyle } from '@/components/ui/contentInsets'
import { EmptyState } from '@/components/ui/EmptyState'
import { StaleContentBanner } from '@/components/ui/StaleContentBanner'
import { TextField } from '@/components/ui/TextField'
import { strings } from '@/i18n'
import { removeMember } from '@/lib/leagues/actions'
import { searchMembers } from '@/lib/leagues/members'
import { formatPeriod } from '@/lib/leagues/periods'
import type { Ranking, RankingEntry } from '@/lib/leagues/types'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { useToday } from '@/lib/time/useClock'
import { spacing } from '@/theme'

import { CardSegment } from './CardSegment'
import { ConfirmActionSheet } from './ConfirmActionSheet'
import { MemberRow } from './MemberRow'

const RENDERED_VIEWPORT_COUNT = 5

type Props = { ranking: Ranking; query: UseQueryResult }

export function MemberList({ ranking, query }: Props): ReactElement {
  const runtime = useRuntime()
  const contentStyle = useContentStyle()
  const weekLabel = formatPeriod('week', ranking.date, useToday())
  const [searchText, setSearchText] = useState('')
  // The selection outlives isConfirming, so that the sheet keeps its text while it closes.
  const [selectedMember, setSelectedMember] = useState<RankingEntry>()
  const [isConfirming, setIsConfirming] = useState(false)
  const members = searchMembers(ranking.entries, searchText)
  const labels = strings.leagues.members

  function confirmRemoval(member: RankingEntry): void {
    Keyboard.dismiss()
    setSelectedMember(member)
    setIsConfirming(true)
  }

  function renderMember({ item, index }: ListRenderItemInfo<RankingEntry>): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === members.length - 1}>
        <MemberRow
          member={item}
          ranking={ranking}
          weekLabel={weekLabel}
          onRemove={() => confirmRemoval(item)}
        />
      </CardSegment>
    )
  }

  return (
    <>
      <FlatList
        data={members}
        keyExtractor={({ userId }) => userId}
        renderItem={renderMember}
        windowSize={RENDERED_VIEWPORT_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleContentBanner query={query} updatedAt={ranking.asOf} />
            <TextField
              label={labels.search}
              placeholder={labels.searchPlaceholder}
              value={searchText}
              onChangeText={setSearchText}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title={labels.noMatchTitle} message={labels.noMatchMessage}>
            <Button label={labels.clearSearch} onPress={() => setSearchText('')} />
          </EmptyState>
        }
      />
      {selectedMember && (
        <ConfirmActionSheet
          key={selectedMember.userId}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          labels={strings.leagues.removeMember}
          message={strings.leagues.removeMember.message(selectedMember.nickname)}
          send={() => removeMember(runtime, ranking.league.id, selectedMember.userId)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
})
