import { strings } from '@/i18n'

import { cleanInviteCode, validateInviteCode } from './inviteCode'

test.each([
  ['lower case', 'k7mq4x'],
  ['spaces', ' K7M Q4X\n'],
  ['dashes', 'k7-mq–4x'],
  ['invisible characters', '\u200eK7MQ4X\u200b'],
  ['full-width characters', 'Ｋ７ＭＱ４Ｘ'],
  ['a link with a query', 'https://firstchai.example.com/join/k7mq4x?from=chat'],
  ['an app link', 'firstchai://join/K7MQ4X'],
  ['a labelled code', 'Join BATCH2! The code is k7m q4x, see you there'],
  ['a sentence with six-letter words', 'please join my league k7mq4x'],
])('finds the code in text with %s', (_, text) => {
  expect(cleanInviteCode(text)).toBe('K7MQ4X')
})

test('prefers the link of an invite message to a league name that resembles a code', () => {
  const url = 'https://firstchai.example.com/join/K7MQ4X'

  expect(cleanInviteCode(strings.leagues.invite.message('Code: BATCH2', 'K7MQ4X', url))).toBe(
    'K7MQ4X',
  )
})

test('accepts a lower-case code without a digit', () => {
  expect(cleanInviteCode('kzmqwx')).toBe('KZMQWX')
})

test.each(['', 'K7MQ4', 'K7MQ4XX', 'please join my league', 'K7MQ4X or FULL23'])(
  'reports the length for %j',
  (text) => {
    expect(validateInviteCode(text)).toBe('An invite code has 6 letters and digits')
  },
)

test.each(['K7MO4X', 'K7M04X', 'KIMQ4X', 'K1MQ4X'])('reports the look-alike in %s', (text) => {
  expect(validateInviteCode(text)).toBe('Codes never have O, I, 0 or 1. Take another look.')
})
