import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableScale } from '@/components/ui/PressableScale'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useIsNarrow } from '@/lib/layout/useIsNarrow'
import { type Badge, getCompletedFraction } from '@/lib/profile/badges'
import { formatDateWithYear } from '@/lib/quiz/format'
import { formatDate, type IsoDate } from '@/lib/time/ist'
import { spacing } from '@/theme'

import { BadgeArtwork } from './BadgeArtwork'

const MIN_THREE_COLUMN_WIDTH = 300

const labels = strings.profile.badges

function formatEarnedDate(earnedDate: IsoDate, today: IsoDate): string {
  return earnedDate === today ? labels.today : formatDate(earnedDate, 'D MMM')
}

/** A cell of the badge grid, which opens a sheet with the badge's requirement. */
export function BadgeTile({ badge, today }: { badge: Badge; today: IsoDate }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const width = useIsNarrow(MIN_THREE_COLUMN_WIDTH) ? '50%' : '33.3%'
  const { type, earnedDate } = badge
  const { name, requirement } = labels.types[type]
  const progress = labels.progress(badge.progress, badge.target)
  const status = earnedDate
    ? labels.earned(formatDateWithYear(earnedDate))
    : labels.locked(progress)
  const lockedFraction = earnedDate ? undefined : getCompletedFraction(badge)
  return (
    <>
      <PressableScale
        aria-label={`${name}. ${status}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { width }]}
      >
        <BadgeArtwork type={type} size={62} lockedFraction={lockedFraction} />
        <Text variant="captionStrong" isCentered style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {earnedDate ? formatEarnedDate(earnedDate, today) : progress}
        </Text>
      </PressableScale>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={name}>
        <View style={styles.details}>
          <BadgeArtwork type={type} size={128} lockedFraction={lockedFraction} />
          <Text variant="cardTitle" isCentered style={styles.name}>
            {requirement}
          </Text>
          <Text color="textSecondary" isCentered>
            {status}
          </Text>
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
  details: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
})
