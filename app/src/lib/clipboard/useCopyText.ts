import { strings } from '@/i18n'
import { useServices } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'

/** Returns a function that copies text to the clipboard, then shows `confirmation` as a toast. */
export function useCopyText(confirmation: string): (text: string) => void {
  const { sharing } = useServices()
  return (text) => {
    sharing.copyText(text).then(
      () => showToast(confirmation),
      () => showToast(strings.common.errors.unexpected),
    )
  }
}
