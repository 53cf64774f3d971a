import type { ReactElement } from 'react'

import { useAnnouncement } from '@/lib/accessibility/useAnnouncement'
import { getErrorMessage } from '@/lib/network/getErrorMessage'

import { Banner } from './Banner'

/** Says why an action that the reader asked for failed. */
export function ErrorBanner({ error }: { error: Error }): ReactElement {
  const message = getErrorMessage(error)
  useAnnouncement(message)
  return <Banner tone="warning" icon="alert-circle-outline" message={message} />
}
