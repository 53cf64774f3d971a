import { strings } from '@/i18n'

const CODE_LENGTH = 6
// The alphabet omits O, I, 0 and 1, which look alike.
const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/
const LINK_PATTERN = /\/join\/([a-z\d]{6})\b/i
const LABEL_PATTERN = /\bcode(?::| is:?)\s*((?:[a-z\d][ -]?){5}[a-z\d])\b/i
const WORD_PATTERN = /\b[a-z\d]{3}-?[a-z\d]{3}\b/gi

function normaliseCode(text: string): string {
  return text.replace(/[^a-z\d]/gi, '').toUpperCase()
}

/** Ordinary words such as "league" fit the alphabet, so a code needs a digit or all capitals. */
function findUnlabelledCode(text: string): string | undefined {
  const codes = (text.match(WORD_PATTERN) ?? [])
    .filter((word) => /\d/.test(word) || word === word.toUpperCase())
    .map(normaliseCode)
    .filter((code) => CODE_PATTERN.test(code))
  return new Set(codes).size === 1 ? codes[0] : undefined
}

/** Finds the code in typed text, an invite link or a whole message. Ambiguous text has none. */
function findInviteCode(input: string): string | undefined {
  const text = input.normalize('NFKC')
  const candidates = [
    LINK_PATTERN.exec(text)?.[1],
    LABEL_PATTERN.exec(text)?.[1],
    findUnlabelledCode(text),
    text,
  ]
  return candidates
    .map((candidate = '') => normaliseCode(candidate))
    .find((code) => CODE_PATTERN.test(code))
}

/** Returns the code in `text`, or `text` itself if it holds none. */
export function cleanInviteCode(text: string): string {
  return findInviteCode(text) ?? text
}

/** Catches an impossible code, which would otherwise count against the limit on failed joins. */
export function validateInviteCode(text: string): string | undefined {
  if (findInviteCode(text)) return undefined
  const { invalidCharacters, invalidLength } = strings.leagues.join
  return normaliseCode(text).length === CODE_LENGTH ? invalidCharacters : invalidLength(CODE_LENGTH)
}
