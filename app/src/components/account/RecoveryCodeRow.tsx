import { type ReactElement, useState } from 'react'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ErrorBanner } from '@/components/ui/ErrorBanner'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { strings } from '@/i18n'
import { useProfileQuery } from '@/lib/account/queries'
import { useRecoveryCodeMutation } from '@/lib/account/recovery'

import { IssuedRecoveryCode } from './IssuedRecoveryCode'

export function RecoveryCodeRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const hasCode = useProfileQuery().data?.hasRecoveryCode === true
  const mutation = useRecoveryCodeMutation()
  const labels = strings.account.recoveryCode

  function openSheet(): void {
    if (mutation.isError) mutation.reset()
    setIsOpen(true)
  }

  // Any other way of closing the sheet may be a stray touch, so it keeps the code.
  function confirmSaved(): void {
    setIsOpen(false)
    mutation.reset()
  }

  function issueCode(): void {
    // The previous code is revoked even if the sheet closed meanwhile, so the new one must show.
    mutation.mutate(undefined, { onSuccess: () => setIsOpen(true) })
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title={labels.title}
        subtitle={hasCode ? labels.exists : labels.offer}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={labels.title}>
        {mutation.isSuccess ? (
          <IssuedRecoveryCode code={mutation.data} onDone={confirmSaved} />
        ) : (
          <>
            <Text color="textSecondary">{labels.explanation}</Text>
            {hasCode && <Banner icon="key-outline" message={labels.replaceWarning} />}
            {mutation.isError && <ErrorBanner error={mutation.error} />}
            <Button
              label={hasCode ? labels.replace : labels.create}
              onPress={issueCode}
              isBusy={mutation.isPending}
            />
          </>
        )}
      </Sheet>
    </>
  )
}
