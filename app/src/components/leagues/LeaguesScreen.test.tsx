import { fireEvent, screen } from '@testing-library/react-native'

import { createTestRuntime } from '@test/createTestRuntime'
import { createLeague, createLeagueSummary, LEAGUE_URL } from '@test/factories/leagues'
import { installFakeWebSocket } from '@test/fakeWebSocket'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { enterText, pressControl, SETTLE_DELAY_MS } from '@test/userActions'

async function renderLeagues(leagues, { url = '/leagues', runtime = createTestRuntime() } = {}) {
  installFakeWebSocket()
  runtime.server.onGet('/leagues').reply(200, leagues)
  const router = await renderApp(runtime, url)
  await advanceTime(SETTLE_DELAY_MS)
  return { ...runtime, router }
}

function getPostedBodies(server, url) {
  return server.history.post
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data))
}

describe('the list', () => {
  test('shows the rank, the number who played and the leader', async () => {
    await renderLeagues([createLeagueSummary()])

    expect(screen.getByRole('button', { name: /^Product team\./ })).toHaveAccessibleName(
      'Product team. You’re 2nd today. 2 of 3 have played. filter_kaapi leads with 5/5',
    )
  })

  test('a double tap opens the league once', async () => {
    const { router } = await renderLeagues([createLeagueSummary()])
    const card = screen.getByRole('button', { name: /^Product team\./ })
    fireEvent.press(card)
    fireEvent.press(card)

    await pressControl('Back')

    expect(router.getPathname()).toBe('/leagues')
  })

  test('offers the quiz until the reader has a rank', async () => {
    const { router } = await renderLeagues([createLeagueSummary({ rank: null })])

    await pressControl('Play')

    expect(router.getPathname()).toBe('/quiz')
  })

  test('omits cached standings from an earlier day', async () => {
    const { server } = await renderLeagues([createLeagueSummary()])
    server.onGet('/leagues').networkError()

    jest.setSystemTime(new Date('2027-01-09T00:00:00+05:30'))
    await advanceTime(5_000)

    expect(screen.getByRole('button', { name: /^Product team\./ })).toHaveAccessibleName(
      'Product team. 3 members. Today’s standings haven’t loaded yet',
    )
  })

  test('explains a membership that ended between launches', async () => {
    const runtime = await quitApp(await renderLeagues([createLeagueSummary()]))

    await renderLeagues([], { runtime })

    expect(screen.getByText(/You’re no longer in “Product team”/)).toBeOnTheScreen()
  })

  test('a dismissed removal notice stays dismissed', async () => {
    const runtime = await quitApp(await renderLeagues([createLeagueSummary()]))
    await renderLeagues([], { runtime })

    await pressControl('OK')
    await renderLeagues([], { runtime: await quitApp(runtime) })

    expect(screen.queryByText(/You’re no longer in/)).toBeNull()
  })
})

describe('creating', () => {
  async function submitName(name) {
    await pressControl('Create a league')
    await enterText('League name', name)
    await pressControl('Create league')
  }

  test('shows the code even if the ranking cannot be loaded', async () => {
    const { server } = await renderLeagues([])
    server.onPost('/leagues').reply(201, createLeague())
    server.onGet('/leagues').networkError()

    await submitName('Product team')

    expect(screen.getByText('K7MQ4X')).toBeOnTheScreen()
  })

  test('refuses a short name without a request', async () => {
    const { server } = await renderLeagues([])

    await submitName('AB')

    expect(screen.getByText('A league name needs 3 to 40 characters')).toBeOnTheScreen()
    expect(getPostedBodies(server, '/leagues')).toEqual([])
  })

  test('keeps the typed name when the sheet is closed and reopened', async () => {
    await renderLeagues([])
    await pressControl('Create a league')
    await enterText('League name', 'Product te')

    await pressControl('Close')
    await pressControl('Create a league')

    expect(screen.getByLabelText('League name')).toHaveDisplayValue('Product te')
  })
})

describe('joining', () => {
  test('a pasted invite message becomes its code', async () => {
    await renderLeagues([])
    await pressControl('Join a league')

    await enterText('Invite code', 'Play with us: https://firstchai.example.com/join/k7mq4x')

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ4X')
  })

  test('a refusal shows beside the code, which stays', async () => {
    const { server } = await renderLeagues([])
    server.onPost('/leagues/join').reply(404, { code: 'CODE_NOT_FOUND', message: 'Code not found' })
    await pressControl('Join a league')
    await enterText('Invite code', 'K7MQ4X')

    await pressControl('Join league')

    expect(screen.getByText('Code not found')).toBeOnTheScreen()
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ4X')
  })

  test('an invite link fills in the code and sends no request', async () => {
    const { server } = await renderLeagues([], { url: '/join/k7mq4x' })

    await advanceTime(10_000)

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ4X')
    expect(getPostedBodies(server, '/leagues/join')).toEqual([])
  })

  test('accepting an invite link opens the league above the list', async () => {
    const { server, router } = await renderLeagues([], { url: '/join/K7MQ4X' })
    server.onPost('/leagues/join', { code: 'K7MQ4X' }).reply(200, createLeague())

    await pressControl('Join league')
    const pathAfterJoining = router.getPathname()
    await pressControl('Back')

    expect([pathAfterJoining, router.getPathname()]).toEqual([LEAGUE_URL, '/leagues'])
  })

  test('declining an invite link leaves its screen', async () => {
    const { router } = await renderLeagues([], { url: '/join/K7MQ4X' })

    await pressControl('Close')

    expect(router.getPathname()).toBe('/')
  })
})
