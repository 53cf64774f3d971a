/** These rules mirror the server's leagues package. Only the server checks for profanity. */
import { strings } from '@/i18n'
import { normaliseName } from '@/lib/account/validation'

export const MAX_MEMBER_COUNT = 300

// Lengths are in code points, after normalisation.
const MIN_NAME_LENGTH = 3
const MAX_NAME_LENGTH = 40

const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/

export function isLeagueId(text: string): boolean {
  return UUID_PATTERN.test(text)
}

export function validateLeagueName(text: string): string | undefined {
  const { length } = Array.from(normaliseName(text))
  if (length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH) return undefined
  return strings.leagues.name.invalidLength(MIN_NAME_LENGTH, MAX_NAME_LENGTH)
}
