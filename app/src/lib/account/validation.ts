/** These rules mirror the server's users package. Only the server checks for profanity. */
import { strings } from '@/i18n'

// Lengths are in code points, after normalisation.
const MIN_NICKNAME_LENGTH = 2
const MAX_NICKNAME_LENGTH = 20
const RECOVERY_CODE_LENGTH = 16

// Indic scripts select letter forms with a zero-width joiner or non-joiner (Join_Control).
const NICKNAME_PATTERN = /^(?:\p{L}[\p{M}\p{Join_Control}]*|[\p{Nd} _])+$/u
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\p{Join_Control}\p{Variation_Selector}])\p{Default_Ignorable_Code_Point}/u

export function normaliseName(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ')
}

export function validateNickname(text: string): string | undefined {
  const nickname = normaliseName(text)
  const { length } = Array.from(nickname)
  if (length < MIN_NICKNAME_LENGTH || length > MAX_NICKNAME_LENGTH) {
    return strings.account.nickname.invalidLength(MIN_NICKNAME_LENGTH, MAX_NICKNAME_LENGTH)
  }
  if (!NICKNAME_PATTERN.test(nickname) || INVISIBLE_CHARACTER_PATTERN.test(nickname)) {
    return strings.account.nickname.invalidCharacters
  }
  return undefined
}

/** Catches an incomplete code, which would otherwise count against the limit on guesses. */
export function validateRecoveryCode(text: string): string | undefined {
  const { length } = text.normalize('NFKC').replace(/[^a-z\d]/gi, '')
  if (length === RECOVERY_CODE_LENGTH) return undefined
  return strings.account.recovery.invalidLength(RECOVERY_CODE_LENGTH)
}
