import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { WEEK_KEY_PREFIX } from '@/lib/voices/weekQueries'
import { createTestRuntime } from '@test/createTestRuntime'
import { serveEditions } from '@test/factories/editions'
import {
  createPiece,
  createVoicesWeek,
  LAST_WEEK,
  serveVoices,
  THIS_WEEK,
} from '@test/factories/voices'
import { restartOffline } from '@test/offlineRestart'
import { advanceTime, renderApp } from '@test/renderApp'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const RETRY_DELAY_MS = 2_000
const PIECE_URL = `/voices/${createPiece(1).id}`
const TWO_WEEKS = [
  createVoicesWeek({ previousWeek: LAST_WEEK }),
  createVoicesWeek({ weekOf: LAST_WEEK, nextWeek: THIS_WEEK, pieceNumbers: [1, 2, 3, 5, 6] }),
]

async function renderVoices(weeks = TWO_WEEKS, url = '/voices') {
  const runtime = createTestRuntime()
  serveEditions(runtime.server)
  serveVoices(runtime.server, weeks)
  await renderApp(runtime, url)
  await advanceTime(SETTLE_DELAY_MS)
  return runtime
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false))
  act(() => focusManager.setFocused(true))
  await advanceTime(SETTLE_DELAY_MS)
}

async function openUnpublishedPiece() {
  const runtime = await renderVoices()
  runtime.server.onGet(PIECE_URL).reply(404, { code: 'PIECE_NOT_FOUND', message: 'Not found' })
  await pressControl(/Title 1/)
  return runtime
}

describe('week', () => {
  test('shows the category, credit and reading time of a piece', async () => {
    await renderVoices()

    expect(screen.getByRole('button', { name: /Title 1/ })).toHaveTextContent(
      ['Tech & AI', 'Title 1', 'Meera Rao', 'Roadmap Radio 6 min read'].join(''),
    )
  })

  test('shows a missing category of the current week as pending', async () => {
    await renderVoices([createVoicesWeek({ pieceNumbers: [1, 2, 3] })])

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen()
  })

  test('shows a missing category of a past week as skipped', async () => {
    await renderVoices()

    await pressControl('Previous week')

    expect(screen.getByText('None that week')).toBeOnTheScreen()
  })

  test('says that the essays are still to come', async () => {
    await renderVoices()

    expect(screen.getByText('Coming this weekend')).toBeOnTheScreen()
  })

  test('says when the latest week is not the current one', async () => {
    await renderVoices([createVoicesWeek({ weekOf: LAST_WEEK })])

    expect(screen.getByText(/This week’s long reads aren’t out yet/)).toBeOnTheScreen()
  })

  test('reloads a week with no pieces on request', async () => {
    const { server } = await renderVoices([createVoicesWeek({ pieceNumbers: [] })])
    serveVoices(server)

    await pressControl('Check again')

    expect(screen.getAllByText(/^Title/)).toHaveLength(4)
  })

  test('disables Next week on the latest week', async () => {
    await renderVoices()

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled()
  })

  test('navigates back from a week that failed to load', async () => {
    await renderVoices([TWO_WEEKS[0]])
    await pressControl('Previous week')
    await advanceTime(RETRY_DELAY_MS)
    expect(screen.getByText('Try again shortly')).toBeOnTheScreen()

    await pressControl('Next week')

    expect(screen.getByText('4 to 10 January')).toBeOnTheScreen()
  })

  test('drops an unpublished piece on return to the foreground', async () => {
    const { server } = await renderVoices()
    serveVoices(server, [createVoicesWeek({ pieceNumbers: [2] })])

    await returnToForeground()

    expect(screen.getByText(/^Title/)).toHaveTextContent('Title 2')
  })
})

describe('reader', () => {
  test('opens once on a double tap', async () => {
    await renderVoices()
    const card = screen.getByRole('button', { name: /Title 1/ })
    fireEvent.press(card)
    fireEvent.press(card)

    await pressControl('Back')

    expect(screen.getByRole('heading', { name: 'Voices' })).toBeOnTheScreen()
  })

  test('opens the original in the in-app browser', async () => {
    const { services } = await renderVoices(TWO_WEEKS, PIECE_URL)

    await pressControl(/Open the original/, 'link')

    expect(services.links.openInAppBrowser.mock.calls).toEqual([['https://example.com/voices/1']])
  })

  test('says that the piece was written with AI', async () => {
    await renderVoices(TWO_WEEKS, PIECE_URL)

    expect(screen.getByText('Written with AI from the source')).toBeOnTheScreen()
  })

  test('shows the IST date and the reading time', async () => {
    await renderVoices(TWO_WEEKS, PIECE_URL)

    expect(screen.getByText('Mon 4 Jan, 6 min read')).toBeOnTheScreen()
  })

  test('opens the next piece of the week', async () => {
    await renderVoices(TWO_WEEKS, PIECE_URL)

    await pressControl(/Title 2/)

    expect(screen.getByText('Body 2.')).toBeOnTheScreen()
  })

  test('replaces the cached text of an unpublished piece with a notice', async () => {
    await openUnpublishedPiece()

    expect(screen.getByRole('heading')).toHaveTextContent('This piece isn’t available')
  })
})

describe('after an offline cold start', () => {
  test('opens a piece although Voices was never opened', async () => {
    await restartOffline(await renderVoices(TWO_WEEKS, '/'), '/voices')

    await pressControl(/Title 3/)

    expect(screen.getByText('Body 3.')).toBeOnTheScreen()
  })

  test('does not list a piece that the reader found unpublished', async () => {
    await restartOffline(await openUnpublishedPiece(), '/voices')

    const titles = screen.getAllByText(/^Title/).map(({ props }) => props.children)
    expect(titles).toEqual(['Title 2', 'Title 3', 'Title 4'])
  })

  test('does not claim that a category is still missing', async () => {
    const runtime = await renderVoices([createVoicesWeek({ pieceNumbers: [1, 2, 3] })])

    await restartOffline(runtime, '/voices')

    expect(screen.getByText('There was none when we last checked.')).toBeOnTheScreen()
  })

  test('lists the essays of the previous week', async () => {
    await restartOffline(await renderVoices(TWO_WEEKS, '/'), '/voices')

    await pressControl('Previous week')

    expect(screen.getAllByText('Weekend essay')).toHaveLength(2)
  })
})

test('a new week evicts the oldest stored week', async () => {
  const { server, queryClient } = await renderVoices()
  const newWeek = createVoicesWeek({ weekOf: '2027-01-11', previousWeek: THIS_WEEK })
  serveVoices(server, [newWeek, ...TWO_WEEKS])

  await returnToForeground()

  const cachedWeeks = queryClient.getQueriesData({ queryKey: [WEEK_KEY_PREFIX] })
  expect(cachedWeeks.map(([, week]) => week)).toEqual([newWeek, TWO_WEEKS[0]])
})
