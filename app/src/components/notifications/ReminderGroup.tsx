import { type ReactElement, useState } from 'react'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { strings } from '@/i18n'
import { formatZonedTime, TEASER_TIME } from '@/lib/notifications/reminderTime'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'

import { ReminderTimePicker } from './ReminderTimePicker'

/** The reminder time and the evening teaser, for onboarding and Settings. */
export function ReminderGroup({ title }: { title?: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const reminderTime = usePreferencesStore((preferences) => preferences.reminderTime)
  const eveningTeaser = usePreferencesStore((preferences) => preferences.eveningTeaser)
  const { morning, teaser } = strings.notifications

  function saveReminderTime(time: string): void {
    usePreferencesStore.setState({ reminderTime: time })
    setIsSheetOpen(false)
  }

  return (
    <>
      <ListGroup title={title}>
        <ListRow
          icon="sunny-outline"
          title={morning.name}
          value={formatZonedTime(reminderTime)}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="moon-outline"
          title={teaser.name}
          subtitle={teaser.description(formatZonedTime(TEASER_TIME))}
          isOn={eveningTeaser}
          onChange={(isOn) => usePreferencesStore.setState({ eveningTeaser: isOn })}
        />
      </ListGroup>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={morning.name}>
        <ReminderTimePicker initialTime={reminderTime} onSave={saveReminderTime} />
      </Sheet>
    </>
  )
}
