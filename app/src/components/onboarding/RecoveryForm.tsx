import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { strings } from '@/i18n'
import { redeemRecoveryCode } from '@/lib/account/recovery'
import { validateRecoveryCode } from '@/lib/account/validation'
import { useTextForm } from '@/lib/forms/useTextForm'
import { useRuntime } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'

export function RecoveryForm({ onRecovered }: { onRecovered: () => void }): ReactElement {
  const runtime = useRuntime()
  const { message, placeholder, hint, submit, welcome } = strings.account.recovery
  const form = useTextForm({
    defaultValue: '',
    validate: validateRecoveryCode,
    send: (code) => redeemRecoveryCode(runtime, code),
    onSuccess(profile) {
      showToast(welcome(profile.nickname))
      onRecovered()
    },
  })
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <TextField
        {...form.fieldProps}
        label={strings.account.recoveryCode.title}
        placeholder={placeholder}
        hint={hint}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
      />
      <Button label={submit} onPress={form.submit} isBusy={form.isSubmitting} />
    </>
  )
}
