import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime } from './renderApp'

/** Long enough for a mocked request and the renders that follow it. */
export const SETTLE_DELAY_MS = 100

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(SETTLE_DELAY_MS)
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}
