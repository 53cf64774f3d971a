import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { DEBOUNCE_DELAY_MS } from '@/lib/search/useDebouncedText'
import { createEdition, createStory } from '@test/factories/editions'
import { advanceTime } from '@test/renderApp'
import { renderEdition } from '@test/renderEdition'
import { enterText, pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const FIELD_LABEL = 'Search past stories'
const RETRY_DELAY_MS = 2_000
const FAILURE = { code: 'UNAVAILABLE', message: 'Try again shortly' }
const FIRST_PAGE = { items: [createStory(1), createStory(2)], nextCursor: 'cursor-2' }
const LAST_PAGE = { items: [createStory(3)], nextCursor: null }

let runtime

function servePages() {
  runtime.server
    .onGet('/stories')
    .reply(({ params }) => [200, params.cursor === 'cursor-2' ? LAST_PAGE : FIRST_PAGE])
}

function suspendResponses() {
  runtime.server.onGet('/stories').reply(() => new Promise(() => {}))
}

function listRequests() {
  return runtime.server.history.get.filter(({ url }) => url === '/stories')
}

function listHeadlines() {
  return screen.queryAllByText(/^Headline/).map(({ props }) => props.children)
}

async function waitForResults() {
  await advanceTime(DEBOUNCE_DELAY_MS)
  await advanceTime(RETRY_DELAY_MS)
}

async function searchFor(text) {
  await enterText(FIELD_LABEL, text)
  await waitForResults()
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Headline 2'), 'endReached')
  await advanceTime(RETRY_DELAY_MS)
}

async function setConnected(isConnected) {
  act(() => runtime.services.network.setState({ isConnected }))
  await advanceTime(SETTLE_DELAY_MS)
}

async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await advanceTime(SETTLE_DELAY_MS)
}

beforeEach(async () => {
  runtime = await renderEdition(createEdition(), '/archive')
  servePages()
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'focus')
})

test('sends one request for a burst of keystrokes', async () => {
  await enterText(FIELD_LABEL, 'ban')
  await advanceTime(DEBOUNCE_DELAY_MS - 1)

  await searchFor(' banks ')

  expect(listRequests().map(({ params }) => params.query)).toEqual(['banks'])
})

test('sends no request for whitespace', async () => {
  await searchFor('  ')

  expect(listRequests()).toEqual([])
})

test('aborts a superseded request', async () => {
  suspendResponses()

  await searchFor('banks')
  await searchFor('chips')

  expect(listRequests().map(({ signal }) => signal.aborted)).toEqual([true, false])
})

test('keeps the previous results while the next search loads', async () => {
  await searchFor('bank')
  suspendResponses()

  await searchFor('banks')

  expect(listHeadlines()).toEqual(['Headline 1', 'Headline 2'])
})

test('searches for a suggested topic', async () => {
  await pressControl('Search for Banks')
  await waitForResults()

  expect(listRequests().map(({ params }) => params.query)).toEqual(['Banks'])
})

test('announces the number of results', async () => {
  await searchFor('banks')

  const { announce } = runtime.services.accessibility
  expect(announce.mock.calls).toEqual([['More than 2 stories, newest first']])
})

test('opens a result', async () => {
  await searchFor('banks')

  await pressControl(/Headline 2/)

  expect(screen.getByText('Summary 2.')).toBeOnTheScreen()
})

test('appends the next page at the end of the list', async () => {
  await searchFor('banks')

  await scrollToEnd()

  expect(listHeadlines()).toEqual(['Headline 1', 'Headline 2', 'Headline 3'])
})

test('retries a next page that failed', async () => {
  await searchFor('banks')
  runtime.server.onGet('/stories').reply(503, FAILURE)
  await scrollToEnd()
  servePages()

  await pressControl('Retry')

  expect(listHeadlines()).toEqual(['Headline 1', 'Headline 2', 'Headline 3'])
})

test('quotes a query that has no results', async () => {
  runtime.server.onGet('/stories').reply(200, { items: [], nextCursor: null })

  await searchFor('zeppelin')

  expect(screen.getByText(/Nothing matches “zeppelin”/)).toBeOnTheScreen()
})

test('retries a search that failed', async () => {
  runtime.server.onGet('/stories').reply(503, FAILURE)
  await searchFor('banks')
  servePages()

  await pressControl('Try again')

  expect(listHeadlines()).toEqual(['Headline 1', 'Headline 2'])
})

test('says that search needs a connection while offline', async () => {
  await setConnected(false)

  expect(screen.getByRole('heading', { name: 'Search needs a connection' })).toBeOnTheScreen()
})

test('repeats an offline search on reconnection', async () => {
  await setConnected(false)
  runtime.server.onGet('/stories').networkError()
  await searchFor('banks')
  servePages()

  await setConnected(true)

  expect(listHeadlines()).toEqual(['Headline 1', 'Headline 2'])
})

test('shows the suggestions again when the field is cleared', async () => {
  await searchFor('banks')

  await pressControl('Clear search')

  expect(screen.getByRole('heading', { name: 'Look up any story' })).toBeOnTheScreen()
})

test('returns to the calendar when closed', async () => {
  await searchFor('banks')

  await pressControl('Close search')

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  test('the back button closes search', async () => {
    await pressAndroidBack()

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
  })

  test('the back button returns from a story to the results', async () => {
    await searchFor('banks')
    await pressControl(/Headline 2/)

    await pressAndroidBack()

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('banks')
  })
}
