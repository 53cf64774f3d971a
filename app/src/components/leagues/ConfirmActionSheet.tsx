import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { getErrorMessage } from '@/lib/network/getErrorMessage'
import { showToast } from '@/lib/toast/toastStore'

type Props = {
  isOpen: boolean
  onClose: () => void
  labels: { title: string; confirmLabel: string; successMessage: string }
  message: string
  send: () => Promise<unknown>
  onSuccess?: () => void
}

/** Sends a request once confirmed, and reports its outcome even if the sheet was closed. */
export function ConfirmActionSheet({
  isOpen,
  onClose,
  labels,
  message,
  send,
  onSuccess,
}: Props): ReactElement {
  const mutation = useMutation({
    mutationFn: send,
    onSuccess() {
      if (isOpen) onClose()
      showToast(labels.successMessage)
    },
    onError(error) {
      if (!isOpen) showToast(getErrorMessage(error))
    },
  })

  function closeSheet(): void {
    if (mutation.isError) mutation.reset()
    onClose()
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={labels.title}
      message={message}
      confirmLabel={labels.confirmLabel}
      onConfirm={() => mutation.mutate(undefined, { onSuccess })}
      isBusy={mutation.isPending}
      error={mutation.error}
    />
  )
}
