import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ReminderGroup } from '@/components/notifications/ReminderGroup'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { requestNotificationPermission } from '@/lib/notifications/permission'
import { formatClockTime } from '@/lib/notifications/reminderTime'
import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { NotificationPreview } from './NotificationPreview'
import { StepLayout } from './StepLayout'

const SUGGESTED_TIMES = ['07:00', '07:30', '08:00', '09:00'].map((value) => ({
  value,
  label: formatClockTime(value),
}))

export function ReminderStep({ onDone }: { onDone: () => void }): ReactElement {
  const runtime = useRuntime()
  const reminderTime = usePreferencesStore((preferences) => preferences.reminderTime)
  const permissionMutation = useMutation({
    mutationFn: () => requestNotificationPermission(runtime),
    onSettled: onDone,
  })
  const { reminder, suggestedTimes, permissionReason } = strings.account.onboarding
  return (
    <StepLayout
      {...reminder}
      illustration={<NotificationPreview />}
      onContinue={permissionMutation.mutate}
      isBusy={permissionMutation.isPending}
    >
      <SegmentedControl
        label={suggestedTimes}
        options={SUGGESTED_TIMES}
        value={reminderTime}
        onChange={(time) => usePreferencesStore.setState({ reminderTime: time })}
      />
      <ReminderGroup />
      <Text variant="caption" color="textSecondary" isCentered style={{ marginTop: 'auto' }}>
        {permissionReason}
      </Text>
    </StepLayout>
  )
}
