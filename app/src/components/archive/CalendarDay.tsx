import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { formatDayLabel } from '@/lib/archive/calendar'
import { openEdition } from '@/lib/archive/navigation'
import { formatDate, type IsoDate } from '@/lib/time/ist'
import { sizes, useColors } from '@/theme'

const CIRCLE_SIZE = 38

type Props = { date: IsoDate; isToday: boolean; hasEdition: boolean; isMonthLoaded: boolean }

export function CalendarDay({ date, isToday, hasEdition, isMonthLoaded }: Props): ReactElement {
  const colors = useColors()
  const editionTextColor = isToday ? 'onPrimary' : 'brand'
  return (
    <PressableScale
      aria-label={formatDayLabel(date, { isToday, isEditionMissing: isMonthLoaded && !hasEdition })}
      disabled={!hasEdition}
      onPress={() => openEdition(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          { borderColor: colors.brand, borderWidth: isToday ? 1.5 : 0 },
          hasEdition && { backgroundColor: isToday ? colors.brand : colors.brandSubtle },
        ]}
      >
        <Text
          variant={hasEdition ? 'bodyStrong' : 'body'}
          color={hasEdition ? editionTextColor : 'textSecondary'}
          isTabular
          isScaleCapped
        >
          {formatDate(date, 'D')}
        </Text>
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
  },
})
