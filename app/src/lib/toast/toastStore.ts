import { create } from 'zustand'

/** An object, so that the same message shown twice is a new toast. */
type Toast = { message: string }

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
