import { focusManager } from '@tanstack/react-query'
import { act, screen } from '@testing-library/react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { darkColors } from '@/theme'
import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions } from '@test/factories/editions'
import { parseIstTime } from '@test/factories/notifications'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const NO_CHANNELS = {
  telegramUrl: null,
  whatsappUrl: null,
  podcastFeedUrl: null,
  applePodcastsUrl: null,
  spotifyUrl: null,
  youtubeUrl: null,
}

let runtime

beforeEach(() => {
  runtime = createTestRuntime()
  serveEditions(runtime.server)
  serveChannels({})
})

function serveChannels(channels) {
  runtime.server.onGet('/channels').reply(200, { ...NO_CHANNELS, ...channels })
}

async function renderSettings() {
  await renderApp(runtime, '/settings')
  await advanceTime(SETTLE_DELAY_MS)
}

test('refuses to hide the last visible section, and says why', async () => {
  await renderSettings()
  await pressControl('Stock Market', 'switch')
  await pressControl('Product & Business', 'switch')
  await pressControl('AI & Tech', 'switch')
  expect(usePreferencesStore.getState().hiddenSections).toEqual([
    'stock_market',
    'product_business',
  ])
  expect(screen.getByText(/Keep at least one section/)).toBeOnTheScreen()
})

test('shows a hidden section again', async () => {
  usePreferencesStore.setState({ hiddenSections: ['stock_market'] })
  await renderSettings()
  await pressControl('Stock Market', 'switch')
  expect(screen.getByRole('switch', { name: 'Stock Market' })).toBeChecked()
})

test('the next launch applies only the chosen theme', async () => {
  await renderSettings()
  await pressControl('Dark', 'radio')
  runtime = await quitApp(runtime)
  runtime.services.systemTheme.apply.mockClear()
  await renderSettings()
  expect(runtime.services.systemTheme.apply.mock.calls).toEqual([['dark', darkColors.background]])
})

test('schedules the reminder at the time chosen in the sheet', async () => {
  await renderSettings()
  await pressControl('Morning reminder')
  await pressControl('1 o’clock', 'radio')
  await pressControl('15 minutes past', 'radio')
  await pressControl('pm', 'radio')
  await pressControl('Remind me at 1:15 pm IST')
  expect(runtime.services.push.listScheduled('morning')[0].time).toBe(parseIstTime('13:15'))
})

test('closing the sheet keeps the previous time', async () => {
  await renderSettings()
  await pressControl('Morning reminder')
  await pressControl('9 o’clock', 'radio')
  await pressControl('Close')
  expect(screen.getByText(/7:00 am IST/)).toBeOnTheScreen()
})

test('warns about a time before the brief is due', async () => {
  await renderSettings()
  await pressControl('Morning reminder')
  await pressControl('6 o’clock', 'radio')
  expect(screen.getByText('The brief may not be out until 7:00 am.')).toBeOnTheScreen()
})

test('turns the evening teaser off', async () => {
  await renderSettings()
  await pressControl('Evening quiz teaser', 'switch')
  expect(runtime.services.push.listScheduled('teaser')).toEqual([])
})

test('a denied permission links to the system settings', async () => {
  runtime.services.push.state.permission = 'denied'
  await renderSettings()
  await pressControl('Open settings')
  expect(runtime.services.links.openSystemSettings).toHaveBeenCalledTimes(1)
})

test('the banner clears on return from the system settings', async () => {
  runtime.services.push.state.permission = 'denied'
  await renderSettings()
  runtime.services.push.state.permission = 'granted'
  act(() => focusManager.setFocused(true))
  await advanceTime(SETTLE_DELAY_MS)
  expect(screen.queryByText(/Notifications are off/)).toBeNull()
})

test('the banner shows the system prompt while the app may still ask', async () => {
  runtime.services.push.state.permission = 'requestable'
  await renderSettings()
  await pressControl('Turn on')
  expect(runtime.services.push.state.promptCount).toBe(1)
})

test.each([
  ['Apple Podcasts', 'applePodcastsUrl'],
  ['Spotify', 'spotifyUrl'],
  ['YouTube', 'youtubeUrl'],
  ['WhatsApp', 'whatsappUrl'],
  ['Telegram', 'telegramUrl'],
])('opens %s in its own app', async (name, field) => {
  serveChannels({ [field]: 'https://example.com/channel' })
  await renderSettings()
  await pressControl(name, 'link')
  expect(runtime.services.links.openExternalApp).toHaveBeenCalledWith('https://example.com/channel')
})

test('copies the podcast feed link', async () => {
  serveChannels({ podcastFeedUrl: 'https://example.com/podcast.xml' })
  await renderSettings()
  await pressControl('Copy the feed link')
  expect(runtime.services.sharing.copyText).toHaveBeenCalledWith('https://example.com/podcast.xml')
})

test('shows no channel group when none is configured', async () => {
  await renderSettings()
  expect(screen.queryByText(/Podcast|message/)).toBeNull()
})

test('retries channels that failed to load', async () => {
  runtime.services.network.setState({ isConnected: false })
  runtime.server.onGet('/channels').networkError()
  await renderSettings()
  serveChannels({ telegramUrl: 'https://example.com/channel' })
  await pressControl('These links didn’t load')
  expect(screen.getByRole('link', { name: 'Telegram' })).toBeOnTheScreen()
})

test('About covers the method, the disclaimer, the data and the credits', async () => {
  await renderSettings()
  await pressControl('About')
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'About',
    'How the brief is made',
    'Not investment advice',
    'What data we keep',
    'Word lists for the name filter',
  ])
})
