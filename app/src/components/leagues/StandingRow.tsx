import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { formatSpokenStanding, type Standing } from '@/lib/leagues/standings'
import { goToTab } from '@/lib/navigation/navigate'
import { radii, sizes, spacing, useColors } from '@/theme'

import { Avatar } from './Avatar'
import { MemberName } from './MemberName'

/** The margin between a row's highlight and the edge of its card. */
export const ROW_INSET = 6
export const ROW_PADDING = spacing.lg - ROW_INSET

const MIN_SINGLE_LINE_WIDTH = 280

type Props = {
  standing: Standing
  /** Adds a Play button to the reader's own row while it has no result. */
  canPlay?: boolean
  isPinned?: boolean
}

export const StandingRow = memo(function StandingRow({
  standing,
  canPlay = false,
  isPinned = false,
}: Props): ReactElement {
  const colors = useColors()
  const hasAvatar = !useIsNarrow()
  const isTextLarge = useIsNarrow(MIN_SINGLE_LINE_WIDTH)
  // The pinned row covers the list, so at a large text size it drops the nickname to fit one line.
  const isStacked = isTextLarge && !isPinned
  const { nickname, isSelf, result } = standing
  const { you, noValue, play, spokenPlay } = strings.leagues.row
  return (
    <View style={[styles.row, isSelf && { backgroundColor: colors.brandSubtle }]}>
      <View
        accessible
        role="listitem"
        aria-label={formatSpokenStanding(standing)}
        style={[styles.line, styles.content]}
      >
        <Text
          variant={isTextLarge ? 'sectionTitle' : 'bodyStrong'}
          color={result?.rank === 1 ? 'brand' : 'textSecondary'}
          isTabular
          isCentered
          isScaleCapped
          style={isTextLarge ? styles.largeRank : styles.rank}
        >
          {result?.rank ?? noValue}
        </Text>
        {hasAvatar && <Avatar nickname={nickname} isSelf={isSelf} />}
        <View style={[styles.fill, !isStacked && styles.line]}>
          <View style={!isStacked && styles.fill}>
            {isTextLarge && isPinned ? (
              <Text variant="control" color="brand">
                {you}
              </Text>
            ) : (
              <MemberName nickname={nickname} isSelf={isSelf} />
            )}
          </View>
          {result && (
            <View style={[styles.result, !isStacked && styles.reversed]}>
              <Text variant="control" isTabular>
                {result.score}
              </Text>
              {result.duration !== undefined && (
                <Text variant="caption" color="textSecondary" isTabular>
                  {result.duration}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
      {canPlay && isSelf && !result && (
        <Button
          label={play}
          accessibilityLabel={spokenPlay}
          onPress={() => goToTab('/quiz')}
          style={styles.playButton}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: ROW_PADDING,
    borderRadius: radii.inner,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: { flex: 1, minHeight: 56, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  rank: { minWidth: 34, marginVertical: spacing.xs, marginRight: -spacing.xs },
  largeRank: { minWidth: 40 },
  result: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  playButton: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xs,
    marginRight: -spacing.xs,
  },
})
