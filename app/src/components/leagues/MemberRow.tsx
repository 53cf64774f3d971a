import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { isOwnLeague } from '@/lib/leagues/members'
import type { Ranking, RankingEntry } from '@/lib/leagues/types'
import { spacing } from '@/theme'

import { Avatar } from './Avatar'
import { MemberName } from './MemberName'
import { ROW_PADDING } from './StandingRow'

type Props = { member: RankingEntry; ranking: Ranking; weekLabel: string; onRemove: () => void }

/** Nicknames are not unique, so the row also shows the weekly total. */
export function MemberRow({ member, ranking, weekLabel, onRemove }: Props): ReactElement {
  const hasAvatar = !useIsNarrow()
  const { userId, nickname, weeklyTotal } = member
  const isSelf = userId === ranking.userId
  const { members } = strings.leagues
  return (
    <View style={styles.row}>
      {hasAvatar && <Avatar nickname={nickname} isSelf={isSelf} />}
      <View accessible role="listitem" style={styles.texts}>
        <MemberName nickname={nickname} isSelf={isSelf} />
        <Text variant="caption" color="textSecondary">
          {members.weeklyTotal(weekLabel, weeklyTotal)}
        </Text>
      </View>
      {userId === ranking.league.ownerId && <Tag label={members.owner} />}
      {isOwnLeague(ranking) && !isSelf && (
        <IconButton
          icon="remove-circle-outline"
          color="negative"
          fill={null}
          label={members.remove(nickname)}
          onPress={onRemove}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
})
