/** A failed API call. `status` is null when no response came from our server. */
export class ApiError extends Error {
  readonly code: string
  readonly status: number | null

  constructor(code: string, message: string, status: number | null) {
    super(message)
    this.code = code
    this.status = status
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null
}

/** Whether the server refused the request, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status !== null && error.status < 500 && error.status !== 429
  )
}
