import { ApiError, isUnreachableError } from '@/api/ApiError'
import { strings } from '@/i18n'

/** Returns text for the reader: the server's own message when there is one. */
export function getErrorMessage(error: unknown): string {
  if (isUnreachableError(error)) return strings.common.errors.unreachable
  return error instanceof ApiError ? error.message : strings.common.errors.unexpected
}
