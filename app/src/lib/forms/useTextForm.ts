import { revalidateLogic, useField, useForm } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/lib/network/getErrorMessage'

type Options<Result> = {
  defaultValue: string
  /** Returns the error message for invalid text. */
  validate: (text: string) => string | undefined
  send: (text: string) => Promise<Result>
  onSuccess: (result: Result) => void
}

export type TextForm = {
  fieldProps: {
    value: string
    error: string | undefined
    onChangeText: (text: string) => void
    onSubmitEditing: () => void
  }
  isSubmitting: boolean
  submit: () => void
}

/** A form with one text field. It validates on submission, and on every change after that. */
export function useTextForm<Result>({
  defaultValue,
  validate,
  send,
  onSuccess,
}: Options<Result>): TextForm {
  const mutation = useMutation({ mutationFn: send })
  const form = useForm({
    defaultValues: { text: defaultValue },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => mutation.mutate(value.text, { onSuccess }),
  })
  const field = useField({
    form,
    name: 'text',
    validators: { onDynamic: ({ value }) => validate(value) },
  })

  function submit(): void {
    if (!mutation.isPending) void form.handleSubmit()
  }

  function changeText(text: string): void {
    if (mutation.isError) mutation.reset()
    field.handleChange(text)
  }

  return {
    fieldProps: {
      value: field.state.value,
      error: mutation.isError ? getErrorMessage(mutation.error) : field.state.meta.errors[0],
      onChangeText: changeText,
      onSubmitEditing: submit,
    },
    isSubmitting: mutation.isPending,
    submit,
  }
}
