import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import {
  type ClockTime,
  formatClockTime,
  formatZonedTime,
  parseClockTime,
  serialiseClockTime,
} from '@/lib/notifications/reminderTime'
import { PUBLICATION_DEADLINE } from '@/lib/reading/arrival'
import { useServices } from '@/lib/runtime/useRuntime'

import { OptionGrid } from './OptionGrid'

const labels = strings.notifications.time

const HOUR_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
]
const MINUTE_ROWS = [['00', '15', '30', '45']]
const PERIOD_OPTIONS = (['am', 'pm'] as const).map((value) => ({ value, label: labels[value] }))

type Props = { initialTime: string; onSave: (time: string) => void }

export function ReminderTimePicker({ initialTime, onSave }: Props): ReactElement {
  const { haptics } = useServices()
  const [time, setTime] = useState(initialTime)
  const clockTime = parseClockTime(time)
  const isEarly = time < PUBLICATION_DEADLINE

  function changeTime(changes: Partial<ClockTime>): void {
    haptics.playSelection()
    setTime(serialiseClockTime({ ...clockTime, ...changes }))
  }

  return (
    <>
      <View style={styles.summary}>
        <Text variant="screenTitle" color="brand" isTabular isScaleCapped style={styles.time}>
          {`${clockTime.hour}:${clockTime.minute}`}
        </Text>
        <SegmentedControl
          label={labels.period}
          options={PERIOD_OPTIONS}
          value={clockTime.period}
          onChange={(period) => changeTime({ period })}
          style={styles.period}
        />
      </View>
      <OptionGrid
        label={labels.hour}
        rows={HOUR_ROWS}
        value={clockTime.hour}
        formatText={String}
        formatLabel={labels.hourOption}
        onChange={(hour) => changeTime({ hour })}
      />
      <OptionGrid
        label={labels.minute}
        rows={MINUTE_ROWS}
        value={clockTime.minute}
        formatText={(minute) => `:${minute}`}
        formatLabel={labels.minuteOption}
        onChange={(minute) => changeTime({ minute })}
      />
      <Text variant="caption" color={isEarly ? 'warning' : 'textSecondary'} aria-live="polite">
        {isEarly ? labels.earlyNote(formatClockTime(PUBLICATION_DEADLINE)) : labels.zoneNote}
      </Text>
      <Button label={labels.save(formatZonedTime(time))} onPress={() => onSave(time)} />
    </>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  time: { fontSize: 44, lineHeight: 50 },
  period: { width: 128 },
})
