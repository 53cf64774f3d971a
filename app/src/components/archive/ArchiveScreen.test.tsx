import { fireEvent, screen } from '@testing-library/react-native'

import { addAttempt } from '@/lib/quiz/attemptsStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEditionSummary, serveEditions } from '@test/factories/editions'
import { createAttempt } from '@test/factories/quizzes'
import { createWeekOfEditions } from '@test/factories/reading'
import { restartOffline } from '@test/offlineRestart'
import { advanceTime, renderApp } from '@test/renderApp'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

/** Serves the editions of 28 December to 3 January. */
async function renderArchive({ url = '/archive', today = '2027-01-03' } = {}) {
  const runtime = createTestRuntime({ now: `${today}T07:12:00+05:30` })
  const editions = createWeekOfEditions('2027-01-03')
  const summaries = editions.map(({ id }) => createEditionSummary(id))
  serveEditions(runtime.server, editions)
  runtime.server
    .onGet('/editions')
    .reply(({ params }) => [200, summaries.filter(({ id }) => id.startsWith(params?.month ?? ''))])
  const router = await renderApp(runtime, url)
  await advanceTime(SETTLE_DELAY_MS)
  return { ...runtime, router }
}

function listTileDates() {
  return screen.getAllByText(/^Top story of/).map(({ props }) => props.children.slice(-10))
}

test('lists the editions of the month, newest first', async () => {
  await renderArchive()

  expect(listTileDates()).toEqual(['2027-01-03', '2027-01-02', '2027-01-01'])
})

test('lists the editions of the previous month', async () => {
  await renderArchive()

  await pressControl('Previous month')

  expect(listTileDates()).toEqual(['2026-12-31', '2026-12-30', '2026-12-29', '2026-12-28'])
})

test('starts at the month of the latest edition', async () => {
  await renderArchive({ today: '2027-02-01' })

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
})

test.each(['Next month', 'Monday, 4 January 2027, no brief'])('disables %j', async (name) => {
  await renderArchive()

  expect(screen.getByRole('button', { name })).toBeDisabled()
})

test.each([
  ['calendar day', 'Saturday, 2 January 2027'],
  ['tile', 'Saturday, 2 January. Top story of 2027-01-02'],
])('opens an edition from its %s', async (_control, name) => {
  const { router } = await renderArchive()

  await pressControl(name)

  expect(router.getPathname()).toBe('/editions/2027-01-02')
})

test('a double tap opens an edition once', async () => {
  const { router } = await renderArchive()
  const day = screen.getByRole('button', { name: 'Saturday, 2 January 2027' })
  fireEvent.press(day)
  fireEvent.press(day)

  await pressControl('Back')

  expect(router.getPathname()).toBe('/archive')
})

test.each([0, 4])('shows a score of %i on the tile of a played quiz', async (score) => {
  addAttempt(createAttempt({ date: '2027-01-02', status: 'counted', score }))

  await renderArchive()

  expect(screen.getByText(/^Quiz: /)).toHaveTextContent(`Quiz: ${score}/5`)
})

test('omits the days of an empty month', async () => {
  await renderArchive({ today: '2027-02-01' })

  await pressControl('Next month')

  expect(screen.queryAllByRole('button', { name: /February 2027/ })).toEqual([])
})

test('returns from an empty month to the latest editions', async () => {
  await renderArchive()
  await pressControl('Previous month')
  await pressControl('Previous month')

  await pressControl('See the latest briefs')

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
})

describe('offline and never opened before', () => {
  beforeEach(async () => {
    await restartOffline(await renderArchive({ url: '/' }), '/archive')
  })

  test('lists the seven stored editions across a month boundary', () => {
    expect(listTileDates()).toEqual(createWeekOfEditions('2027-01-03').map(({ id }) => id))
  })

  test('says that only stored editions are listed', () => {
    expect(screen.getByText(/these are the briefs kept on your phone/)).toBeOnTheScreen()
  })

  test('shows an error for a month with no stored edition', async () => {
    await pressControl('Previous month')
    await pressControl('Previous month')

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen()
  })
})
