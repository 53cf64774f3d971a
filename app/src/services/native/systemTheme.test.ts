import { Appearance } from 'react-native'

import { nativeSystemTheme } from './systemTheme'

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }))

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s theme sets the colour scheme to %s', (preference, expected) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation()
  nativeSystemTheme.apply(preference, '#13121A')
  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expected)
})
