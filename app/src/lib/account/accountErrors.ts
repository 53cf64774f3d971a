import type { AxiosInstance } from 'axios'

import { hasErrorCode } from '@/api/ApiError'
import type { Unsubscribe } from '@/services/types'

import { useAccountStore } from './accountStore'
import { isInvalidNicknameError, markNicknameRefused } from './nickname'

/** Records the errors that concern the whole account, whichever request receives them. */
export function trackAccountErrors({ interceptors }: AxiosInstance): Unsubscribe {
  const interceptorId = interceptors.response.use(null, (error: unknown) => {
    if (hasErrorCode(error, 'DEVICE_REVOKED')) useAccountStore.setState({ isRevoked: true })
    if (isInvalidNicknameError(error)) markNicknameRefused()
    throw error
  })
  return () => interceptors.response.eject(interceptorId)
}
