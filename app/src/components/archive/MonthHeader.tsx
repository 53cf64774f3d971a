import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { addMonths, formatMonth } from '@/lib/archive/calendar'
import type { ArchiveMonth } from '@/lib/archive/useArchiveMonth'
import { spacing } from '@/theme'

export function MonthHeader({ archive }: { archive: ArchiveMonth }): ReactElement {
  const { month, hasNextMonth, selectMonth } = archive
  return (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle" isScaleCapped style={styles.title}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-back"
        label={strings.archive.calendar.previousMonth}
        fill={null}
        onPress={() => selectMonth(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={strings.archive.calendar.nextMonth}
        fill={null}
        isDisabled={!hasNextMonth}
        onPress={() => selectMonth(addMonths(month, 1))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, marginLeft: spacing.md },
})
