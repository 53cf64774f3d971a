import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ReminderGroup } from '@/components/notifications/ReminderGroup'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { requestNotificationPermission } from '@/lib/notifications/permission'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { NotificationPreview } from './NotificationPreview'
import { StepLayout } from './StepLayout'

export function ReminderStep({ onDone }: { onDone: () => void }): ReactElement {
  const runtime = useRuntime()
  const permissionMutation = useMutation({
    mutationFn: () => requestNotificationPermission(runtime),
    onSettled: onDone,
  })
  const { reminder, permissionReason } = strings.account.onboarding
  return (
    <StepLayout
      {...reminder}
      illustration={<NotificationPreview />}
      onContinue={permissionMutation.mutate}
      isBusy={permissionMutation.isPending}
    >
      <ReminderGroup />
      <Text variant="caption" color="textSecondary" isCentered style={{ marginTop: 'auto' }}>
        {permissionReason}
      </Text>
    </StepLayout>
  )
}
