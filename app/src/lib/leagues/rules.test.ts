import { isLeagueId, validateLeagueName } from './rules'

test.each(['XYZ', 'x'.repeat(40), `A${'🏆'.repeat(39)}`, `Team${' '.repeat(50)}A`])(
  'accepts the league name %j',
  (name) => {
    expect(validateLeagueName(name)).toBeUndefined()
  },
)

test.each(['', '  AB  ', 'x'.repeat(41)])('refuses the league name %j', (name) => {
  expect(validateLeagueName(name)).toBe('A league name needs 3 to 40 characters')
})

test.each([
  ['11111111-1111-4111-8111-111111111111', true],
  ['join', false],
  ['../users/me', false],
])('isLeagueId(%j) is %s', (text, expected) => {
  expect(isLeagueId(text)).toBe(expected)
})
