import type { ReactElement } from 'react'

import { strings } from '@/i18n'

import { Button } from './Button'
import { ErrorBanner } from './ErrorBanner'
import { Sheet } from './Sheet'
import { Text } from './Text'

type Props = {
  isOpen: boolean
  onClose: () => void
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
  isBusy?: boolean
  error?: Error | null
}

/** Asks before an action that cannot be undone, and shows the action's failure. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isBusy,
  error,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {error && <ErrorBanner error={error} />}
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
      <Button variant="outline" label={strings.common.cancel} onPress={sheetProps.onClose} />
    </Sheet>
  )
}
