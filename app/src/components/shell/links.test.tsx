import { act, screen } from '@testing-library/react-native'
import { addEventListener, getLinkingURL } from 'expo-linking'
import { router } from 'expo-router'
import { Linking } from 'react-native'

import { useAccountStore } from '@/lib/account/accountStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions, TODAY } from '@test/factories/editions'
import { advanceTime, renderApp } from '@test/renderApp'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const STORY_LINK = `firstchai://editions/${TODAY}/stories/${TODAY}-02`
const DEVELOPMENT_CLIENT_LINK =
  'exp+first-chai://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081'

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  createURL: (path) => `firstchai://${path}`,
  getLinkingURL: jest.fn(),
}))

const linkListeners = new Set()

let runtime

beforeEach(() => {
  runtime = createTestRuntime()
  serveEditions(runtime.server)
  addEventListener.mockImplementation((_type, listener) => {
    linkListeners.add(listener)
    return { remove: () => linkListeners.delete(listener) }
  })
})

/** The router reads the launch URL from expo-linking on iOS, and from React Native on Android. */
async function launchWithLink(url) {
  getLinkingURL.mockReturnValue(url)
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url)
  await renderApp(runtime, null)
  await advanceTime(SETTLE_DELAY_MS)
}

async function receiveLink(url) {
  await act(async () => linkListeners.forEach((listener) => listener({ url })))
  await advanceTime(SETTLE_DELAY_MS)
}

test('a story link opens the story from a cold start', async () => {
  await launchWithLink(STORY_LINK)

  expect(screen.getByRole('heading', { name: 'Headline 2' })).toBeOnTheScreen()
})

test('Back from a linked story leads to Today', async () => {
  await launchWithLink(STORY_LINK)

  await pressControl('Back')

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
})

test.each([null, DEVELOPMENT_CLIENT_LINK])('the launch URL %s opens Today', async (url) => {
  await launchWithLink(url)

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
})

test('a notification tap closes a linked story instead of covering it', async () => {
  await launchWithLink(STORY_LINK)

  act(() => runtime.services.push.fireTap({ type: 'morning', editionId: TODAY }))
  await advanceTime(SETTLE_DELAY_MS)

  expect(router.canDismiss()).toBe(false)
})

test('a link received during onboarding opens once onboarding ends', async () => {
  useAccountStore.setState({ isOnboarded: false })
  await launchWithLink(null)
  await receiveLink(STORY_LINK)

  act(() => void useAccountStore.setState({ isOnboarded: true }))
  await advanceTime(SETTLE_DELAY_MS)

  expect(screen.getByRole('heading', { name: 'Headline 2' })).toBeOnTheScreen()
})

test('a link received over an invitation’s sheet stays open', async () => {
  await launchWithLink('firstchai://join/K7MQ4X')

  await receiveLink(STORY_LINK)

  expect(screen.getByRole('heading', { name: 'Headline 2' })).toBeOnTheScreen()
})
