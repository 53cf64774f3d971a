import { type ComponentProps, type ReactElement, useState } from 'react'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { useTextForm } from '@/lib/forms/useTextForm'
import type { League } from '@/lib/leagues/types'

export type LeagueField = {
  inputProps: ComponentProps<typeof TextField>
  validate: (text: string) => string | undefined
  cleanPastedText?: (text: string) => string
}

type FormProps = {
  field: LeagueField
  defaultValue?: string
  submitLabel: string
  send: (text: string) => Promise<League>
  onSuccess: (league: League) => void
}

type Props = FormProps & { isOpen: boolean; onClose: () => void; title: string; message?: string }

function LeagueForm({
  field: { inputProps, validate, cleanPastedText },
  defaultValue = '',
  submitLabel,
  send,
  onSuccess,
  onDraftChange,
}: FormProps & { onDraftChange: (text: string) => void }): ReactElement {
  const form = useTextForm({ defaultValue, validate, send, onSuccess })

  function changeText(input: string): void {
    const isPaste = input.length > form.fieldProps.value.length + 1
    const text = isPaste && cleanPastedText ? cleanPastedText(input) : input
    form.fieldProps.onChangeText(text)
    onDraftChange(text)
  }

  return (
    <>
      <TextField {...inputProps} {...form.fieldProps} onChangeText={changeText} />
      <Button label={submitLabel} onPress={form.submit} isBusy={form.isSubmitting} />
    </>
  )
}

/** Closing a sheet unmounts its form, so this keeps the unsent text for the next opening. */
export function LeagueFormSheet({
  isOpen,
  onClose,
  title,
  message,
  ...formProps
}: Props): ReactElement {
  const [draft, setDraft] = useState<string>()

  function handleSuccess(league: League): void {
    setDraft(undefined)
    formProps.onSuccess(league)
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <LeagueForm
        {...formProps}
        defaultValue={draft ?? formProps.defaultValue}
        onDraftChange={setDraft}
        onSuccess={handleSuccess}
      />
    </Sheet>
  )
}
