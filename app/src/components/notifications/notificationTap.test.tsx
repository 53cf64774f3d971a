import { act, screen } from '@testing-library/react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions, TODAY } from '@test/factories/editions'
import { advanceTime, renderApp } from '@test/renderApp'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const TAB_CASES = [
  ['morning', 'Today'],
  ['teaser', 'Quiz'],
]

let runtime

beforeEach(() => {
  runtime = createTestRuntime()
  serveEditions(runtime.server)
})

async function launchWithTap(data) {
  runtime.services.push.fireTap(data)
  await renderApp(runtime)
  await advanceTime(SETTLE_DELAY_MS)
}

test.each(TAB_CASES)('a %s tap leaves the current screen for %s', async (type, tabName) => {
  await renderApp(runtime, '/settings')
  act(() => runtime.services.push.fireTap({ type, editionId: TODAY }))
  await advanceTime(SETTLE_DELAY_MS)
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected()
})

test.each(TAB_CASES)('a %s tap from a cold start opens %s', async (type, tabName) => {
  await launchWithTap({ type, editionId: TODAY })
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected()
})

test('Today offers the named story when its section is hidden', async () => {
  usePreferencesStore.setState({ hiddenSections: ['stock_market'] })
  await launchWithTap({ type: 'morning', editionId: TODAY, storyId: `${TODAY}-05` })
  expect(screen.getByText('Headline 5')).toBeOnTheScreen()
})

test('a tap closes the sheet of the tab that it leaves', async () => {
  await renderApp(runtime, '/profile')
  await pressControl(/nickname/)
  act(() => runtime.services.push.fireTap({ type: 'morning', editionId: TODAY }))
  await advanceTime(SETTLE_DELAY_MS)
  expect(screen.queryByRole('heading', { name: 'Change nickname' })).toBeNull()
})
