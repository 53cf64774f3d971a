/** Many requests create the device's user, so none may overlap that user's deletion. */
import type { AxiosInstance } from 'axios'

import { ApiError } from '@/api/ApiError'
import type { Unsubscribe } from '@/services/types'

let isSuspended = false
let pendingRequestCount = 0
let resolveWhenIdle: (() => void) | null = null

function finishRequest(): void {
  pendingRequestCount -= 1
  if (pendingRequestCount === 0) resolveWhenIdle?.()
}

export function trackRequests({ interceptors }: AxiosInstance): Unsubscribe {
  const requestInterceptorId = interceptors.request.use((request) => {
    // A request that is rejected here also reaches the response interceptor.
    pendingRequestCount += 1
    const isUserDeletion = request.method === 'delete' && request.url === '/users/me'
    if (isSuspended && !isUserDeletion) {
      throw new ApiError('UNREACHABLE', `Request to ${request.url} was made while suspended`, null)
    }
    return request
  })
  const responseInterceptorId = interceptors.response.use(
    (response) => {
      finishRequest()
      return response
    },
    (error: unknown) => {
      finishRequest()
      throw error
    },
  )
  return () => {
    interceptors.request.eject(requestInterceptorId)
    interceptors.response.eject(responseInterceptorId)
  }
}

/** Runs `task` once no request is in flight. Until it ends, only the user's deletion is sent. */
export async function runWithRequestsSuspended(task: () => Promise<void>): Promise<void> {
  isSuspended = true
  try {
    if (pendingRequestCount > 0) await new Promise<void>((resolve) => (resolveWhenIdle = resolve))
    await task()
  } finally {
    isSuspended = false
  }
}
