import { type ReactElement, useState } from 'react'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { ListRow } from '@/components/ui/ListRow'
import { strings } from '@/i18n'
import { useDataDeletionMutation } from '@/lib/account/reset'

export function DeleteDataRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const mutation = useDataDeletionMutation()
  const { row, title, message, confirm } = strings.account.deletion

  function openSheet(): void {
    if (mutation.isError) mutation.reset()
    setIsOpen(true)
  }

  return (
    <>
      <ListRow icon="trash-outline" title={row} isDestructive onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        confirmLabel={confirm}
        // A reader who closed the sheet meanwhile must still learn that nothing was deleted.
        onConfirm={() => mutation.mutate(undefined, { onError: () => setIsOpen(true) })}
        isBusy={mutation.isPending}
        error={mutation.error}
      />
    </>
  )
}
