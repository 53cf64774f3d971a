import { screen } from '@testing-library/react-native'

import { setPersistedQueryData } from '@/lib/storage/setPersistedQueryData'
import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions, TODAY } from '@test/factories/editions'
import { renderApp } from '@test/renderApp'
import { pressControl } from '@test/userActions'

const EDITION_KEY = ['edition', TODAY]
const MALFORMED_EDITION = { id: TODAY }

let runtime

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation()
  runtime = createTestRuntime()
  setPersistedQueryData(runtime.queryClient, ['latestEditionId'], TODAY)
  setPersistedQueryData(runtime.queryClient, EDITION_KEY, MALFORMED_EDITION)
  await renderApp(runtime)
})

test('a render error shows the crash screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
})

test('a retry replaces the stored response that caused the error', async () => {
  serveEditions(runtime.server)

  await pressControl('Try again')

  expect(screen.getByText('Headline 1')).toBeOnTheScreen()
})

test('a retry while offline keeps the stored editions', async () => {
  runtime.services.network.setState({ isConnected: false })

  await pressControl('Try again')

  expect(runtime.queryClient.getQueryData(EDITION_KEY)).toEqual(MALFORMED_EDITION)
})
