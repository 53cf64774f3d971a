import { normaliseName, validateNickname, validateRecoveryCode } from './validation'

test.each([
  'प्रिया',
  'கார்த்திக்',
  'ರಾಜ್\u200cಕುಮಾರ್',
  'Harshit',
  'Kshitij',
  'Dikshit',
  'Desk_१२ 3',
  'ab',
  'a'.repeat(20),
])('accepts the nickname %j', (nickname) => {
  expect(validateNickname(nickname)).toBeUndefined()
})

test.each(['e\u0301', '\u{11005}'])('counts %j as one character', (character) => {
  expect(validateNickname(character.repeat(20))).toBeUndefined()
})

test.each(['', 'a', ' a ', 'a'.repeat(21)])('refuses the length of %j', (nickname) => {
  expect(validateNickname(nickname)).toBe('A nickname needs 2 to 20 characters')
})

test.each(['a-b', '<b>', 'chai☕', 'a\0b', 'a\ud800', '\u093f\u093f', 'a\u202eb', '\u3164\u3164'])(
  'refuses the characters of %j',
  (nickname) => {
    expect(validateNickname(nickname)).toBe('Use only letters, digits, spaces and underscores')
  },
)

test('trims a nickname and collapses its spaces', () => {
  expect(normaliseName('  Nifty \u00a0\t Fifty\n')).toBe('Nifty Fifty')
})

test.each([
  'ABCD-EFGH-JKLM-2345',
  ' abcd efgh jklm 2345\n',
  'abcd–efgh–jklm–2345',
  'ABCDEFGHJKLM2345',
])('accepts the recovery code %j', (code) => {
  expect(validateRecoveryCode(code)).toBeUndefined()
})

test.each(['', 'ABCD-EFGH-JKLM-234', 'ABCD-EFGH-JKLM-23456'])(
  'refuses the recovery code %j',
  (code) => {
    expect(validateRecoveryCode(code)).toBe('A recovery code has 16 letters and digits')
  },
)
