import { createMarketClose } from '@test/factories/editions'

import { formatClose, formatPercent, getDirection } from './format'

test.each([
  ['SENSEX', 102412.6, 2, '1,02,412.60'],
  ['SENSEX', 12345678, 0, '1,23,45,678'],
  ['NIFTY50', 25144.3, 2, '25,144.30'],
  ['NIFTY50', 999.5, 1, '999.5'],
  ['DJI', 102412, 0, '102,412'],
  ['SPX', 7204.1125, 4, '7,204.1125'],
])(
  'formatClose gives %s at %d with %d decimal places as %s',
  (index, close, decimalPlaces, expected) => {
    expect(formatClose(createMarketClose({ index, close, decimalPlaces }))).toBe(expected)
  },
)

test('formatPercent omits the sign', () => {
  expect(formatPercent(-3.37)).toBe('3.37%')
})

test.each([
  [0.01, 'up'],
  [-0.01, 'down'],
  [0, 'flat'],
  [-0.004, 'flat'],
])('getDirection of %d is %s', (changePct, expected) => {
  expect(getDirection(changePct)).toBe(expected)
})
