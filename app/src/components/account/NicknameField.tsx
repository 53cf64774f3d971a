import type { ReactElement } from 'react'

import { TextField } from '@/components/ui/TextField'
import { strings } from '@/i18n'
import type { TextForm } from '@/lib/forms/useTextForm'

export function NicknameField({ form }: { form: TextForm }): ReactElement {
  const { label, placeholder, hint } = strings.account.nickname
  return (
    <TextField
      {...form.fieldProps}
      label={label}
      placeholder={placeholder}
      hint={hint}
      autoCorrect={false}
      textContentType="nickname"
      returnKeyType="done"
    />
  )
}
