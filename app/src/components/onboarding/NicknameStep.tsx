import { type ReactElement, useState } from 'react'

import { NicknameField } from '@/components/account/NicknameField'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { strings } from '@/i18n'
import { useAccountStore } from '@/lib/account/accountStore'
import { saveOrQueueNickname } from '@/lib/account/nickname'
import { validateNickname } from '@/lib/account/validation'
import { useTextForm } from '@/lib/forms/useTextForm'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { RecoveryForm } from './RecoveryForm'
import { StepLayout } from './StepLayout'

export function NicknameStep({ onDone }: { onDone: () => void }): ReactElement {
  const runtime = useRuntime()
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false)
  const form = useTextForm({
    defaultValue: useAccountStore((account) => account.nickname),
    validate: validateNickname,
    send: (text) => saveOrQueueNickname(runtime, text),
    onSuccess: onDone,
  })
  const { onboarding, recovery } = strings.account

  return (
    <StepLayout {...onboarding.nickname} onContinue={form.submit} isBusy={form.isSubmitting}>
      <NicknameField form={form} />
      <Button
        variant="text"
        icon="key-outline"
        label={recovery.open}
        onPress={() => setIsRecoveryOpen(true)}
        style={{ marginTop: 'auto' }}
      />
      <Sheet
        isOpen={isRecoveryOpen}
        onClose={() => setIsRecoveryOpen(false)}
        title={recovery.title}
      >
        <RecoveryForm onRecovered={onDone} />
      </Sheet>
    </StepLayout>
  )
}
