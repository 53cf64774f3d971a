import type { ReactElement } from 'react'

import { Button } from '@/components/ui/Button'
import { strings } from '@/i18n'
import { saveNickname } from '@/lib/account/nickname'
import { validateNickname } from '@/lib/account/validation'
import { useTextForm } from '@/lib/forms/useTextForm'
import { useRuntime } from '@/lib/runtime/useRuntime'

import { NicknameField } from './NicknameField'

type Props = { defaultValue: string; onSaved: () => void }

export function NicknameForm({ defaultValue, onSaved }: Props): ReactElement {
  const runtime = useRuntime()
  const form = useTextForm({
    defaultValue,
    validate: validateNickname,
    send: (text) => saveNickname(runtime, text),
    onSuccess: onSaved,
  })
  return (
    <>
      <NicknameField form={form} />
      <Button
        label={strings.account.nickname.save}
        onPress={form.submit}
        isBusy={form.isSubmitting}
      />
    </>
  )
}
