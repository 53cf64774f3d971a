import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { usePreferencesStore } from '@/lib/preferences/preferencesStore'
import { openToday } from '@/lib/reading/openToday'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEdition, NOW, serveEditions, TODAY, YESTERDAY } from '@test/factories/editions'
import { createCorrection, createEditionWithFirstStory } from '@test/factories/reading'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'

const RETRY_DELAY_MS = 2_000
const MINUTE_MS = 60_000
const LATE_MESSAGE = /running late/

async function launchWithEdition(editionId, now = NOW) {
  const runtime = createTestRuntime({ now })
  serveEditions(runtime.server, [createEdition(editionId)])
  await renderApp(runtime)
  await screen.findByText('Headline 1')
  return runtime
}

/** Returns a function that answers the pending request with today's edition. */
function deferLatestEdition(server) {
  let resolveResponse
  const response = new Promise((resolve) => (resolveResponse = resolve))
  server.onGet('/editions/latest').reply(() => response)
  return async () => {
    resolveResponse([200, createEdition()])
    await advanceTime(RETRY_DELAY_MS)
  }
}

/** Returns the app to the foreground after `durationMs`. */
async function backgroundApp(durationMs) {
  act(() => focusManager.setFocused(false))
  jest.setSystemTime(Date.now() + durationMs)
  act(() => focusManager.setFocused(true))
  await advanceTime(RETRY_DELAY_MS)
}

function expectTitle(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
}

describe('with nothing stored', () => {
  test('shows a skeleton, then draws from the latest-edition response alone', async () => {
    const runtime = createTestRuntime()
    const sendResponse = deferLatestEdition(runtime.server)
    await renderApp(runtime)
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()

    await sendResponse()

    expect(screen.getByText('Headline 1')).toBeOnTheScreen()
  })

  test('loads on retry after a failure', async () => {
    const runtime = createTestRuntime()
    runtime.server.onGet('/editions/latest').networkError()
    await renderApp(runtime)
    await advanceTime(RETRY_DELAY_MS)
    serveEditions(runtime.server)

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

    expect(await screen.findByText('Headline 1')).toBeOnTheScreen()
  })

  test('says when the server has published nothing yet', async () => {
    const runtime = createTestRuntime()
    runtime.server.onGet('/editions/latest').reply(404, { code: 'EDITION_NOT_FOUND', message: '' })

    await renderApp(runtime)

    expect(await screen.findByText('The first brief is on its way')).toBeOnTheScreen()
  })
})

describe('with a stored edition', () => {
  test('draws it before any response', async () => {
    const runtime = await quitApp(await launchWithEdition(TODAY))
    deferLatestEdition(runtime.server)

    await renderApp(runtime)

    expect(screen.getByText('Headline 1')).toBeOnTheScreen()
  })

  test('keeps it and offers a retry when a refresh fails', async () => {
    const { server } = await launchWithEdition(TODAY)
    server.onGet('/editions/latest').timeout()

    await backgroundApp(MINUTE_MS)

    expect(screen.getByText('Couldn’t refresh. Last updated 7:12 am IST.')).toBeOnTheScreen()
    expect(screen.getByText('Headline 1')).toBeOnTheScreen()
  })

  test('picks up a correction on return to the foreground', async () => {
    const { server } = await launchWithEdition(TODAY)
    serveEditions(server, [createEditionWithFirstStory({ corrections: [createCorrection()] })])

    await backgroundApp(MINUTE_MS)

    expect(screen.getByText('Corrected')).toBeOnTheScreen()
  })
})

describe('without an edition for today', () => {
  test('gives the arrival time once the date rolls over', async () => {
    await launchWithEdition(TODAY, `${TODAY}T23:59:50+05:30`)

    await advanceTime(20_000)

    expectTitle('Yesterday’s brief')
    expect(screen.getByText('Today’s brief arrives by 07:00')).toBeOnTheScreen()
  })

  test('says that it is late after 07:00', async () => {
    await launchWithEdition(YESTERDAY)

    expect(screen.getByText(LATE_MESSAGE)).toBeOnTheScreen()
  })

  test('does not say that it is late when the server is unreachable', async () => {
    const { server } = await launchWithEdition(YESTERDAY)
    server.onGet('/editions/latest').networkError()

    await backgroundApp(MINUTE_MS)

    expect(screen.queryByText(LATE_MESSAGE)).toBeNull()
  })
})

describe('a newer edition', () => {
  test('is adopted at launch', async () => {
    const runtime = await quitApp(await launchWithEdition(YESTERDAY))
    const sendResponse = deferLatestEdition(runtime.server)
    await renderApp(runtime)

    await sendResponse()

    expectTitle('Today’s brief')
  })

  test('is only offered at launch once the reader has touched the screen', async () => {
    const runtime = await quitApp(await launchWithEdition(YESTERDAY))
    const sendResponse = deferLatestEdition(runtime.server)
    await renderApp(runtime)

    fireEvent(screen.getByText('Yesterday’s brief'), 'touchStart')
    await sendResponse()

    expectTitle('Yesterday’s brief')
    expect(screen.getByText('A new brief is ready')).toBeOnTheScreen()
  })

  test('is found by polling and opens from its offer', async () => {
    const { server } = await launchWithEdition(YESTERDAY)
    serveEditions(server)
    await advanceTime(MINUTE_MS + RETRY_DELAY_MS)

    fireEvent.press(screen.getByRole('button', { name: 'Read now' }))

    expectTitle('Today’s brief')
  })

  test.each([
    [29, 'Yesterday’s brief'],
    [30, 'Today’s brief'],
  ])('after %d minutes in the background leaves "%s" showing', async (minutes, expectedTitle) => {
    const { server } = await launchWithEdition(YESTERDAY)
    serveEditions(server)

    await backgroundApp(minutes * MINUTE_MS)

    expectTitle(expectedTitle)
  })

  test.each(['list', 'swipe'])('is adopted on pull to refresh in %s mode', async (readerMode) => {
    usePreferencesStore.setState({ readerMode })
    const { server } = await launchWithEdition(YESTERDAY)
    serveEditions(server)

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh')
    await advanceTime(RETRY_DELAY_MS)

    expect(screen.getByText('Friday, 8 January')).toBeOnTheScreen()
  })

  test('is adopted on a notification tap', async () => {
    const { server } = await launchWithEdition(YESTERDAY)
    serveEditions(server)

    act(() => openToday({ editionId: TODAY }))
    await advanceTime(RETRY_DELAY_MS)

    expectTitle('Today’s brief')
  })
})

describe('the story that a notification names', () => {
  test('is offered when its section is hidden', async () => {
    usePreferencesStore.setState({ hiddenSections: ['stock_market'] })
    await launchWithEdition(TODAY)

    act(() => openToday({ editionId: TODAY, storyId: `${TODAY}-05` }))
    fireEvent.press(await screen.findByText('From Stock Market, which you’ve hidden'))

    expect(await screen.findByText('Summary 5.')).toBeOnTheScreen()
  })

  test('is not offered when its section is visible', async () => {
    await launchWithEdition(TODAY)

    act(() => openToday({ editionId: TODAY, storyId: `${TODAY}-05` }))

    expect(screen.queryByText(/which you’ve hidden/)).toBeNull()
  })
})
