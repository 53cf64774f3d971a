import type { ReactElement } from 'react'

import { isUnreachableError } from '@/api/ApiError'
import { strings } from '@/i18n'
import { getErrorMessage } from '@/lib/network/getErrorMessage'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

type Props = { error: unknown; onRetry: () => void }

/** For a failed load with nothing cached. With cached data, use StaleContentBanner. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { unreachableTitle, unexpectedTitle } = strings.common.errors
  const isUnreachable = isUnreachableError(error)
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isUnreachable ? unreachableTitle : unexpectedTitle}
      message={getErrorMessage(error)}
    >
      <Button label={strings.common.retry} onPress={onRetry} />
    </EmptyState>
  )
}
