import { strings } from '@/i18n'
import { useServices } from '@/lib/runtime/useRuntime'
import { showToast } from '@/lib/toast/toastStore'

const WEB_URL_PATTERN = /^https?:\/\//i

function reportFailure(): void {
  showToast(strings.common.errors.linkFailed)
}

/** Returns a function that opens http and https URLs. Feeds supply these, so no other scheme opens. */
export function useOpenLink(target: 'inAppBrowser' | 'externalApp'): (url: string) => void {
  const { links } = useServices()
  const openUrl = target === 'inAppBrowser' ? links.openInAppBrowser : links.openExternalApp
  return (url) => {
    if (WEB_URL_PATTERN.test(url)) openUrl(url).catch(reportFailure)
    else reportFailure()
  }
}
