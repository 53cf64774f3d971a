import { act, screen } from '@testing-library/react-native'

import {
  createLeague,
  createRanking,
  createRankingEntry,
  LEAGUE_NOT_FOUND,
  LEAGUE_URL,
  RANKING_URL,
} from '@test/factories/leagues'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { getRowLabels, renderLeague } from '@test/renderLeague'
import { pressControl, SETTLE_DELAY_MS } from '@test/userActions'

const IST_MIDNIGHT = new Date('2027-01-09T00:00:00+05:30')
const CLOCK_POLL_INTERVAL_MS = 5_000
const RANKING_POLL_DELAY_MS = 11_000
const TODAY_ROWS = [
  '1st, filter_kaapi, 5 out of 5 in 38 seconds',
  '2nd, early_bird (you), 4 out of 5 in 41 seconds',
]

describe('the ranking', () => {
  test('shows today’s players, and collapses the rest', async () => {
    await renderLeague()

    expect(getRowLabels()).toEqual(TODAY_ROWS)
  })

  test('expands the members who are yet to play', async () => {
    await renderLeague()

    await pressControl('1 yet to play')

    expect(getRowLabels()).toEqual([...TODAY_ROWS, 'night_owl, not played'])
  })

  test('orders This week by weekly total', async () => {
    await renderLeague()

    await pressControl('This week', 'radio')

    expect(getRowLabels()).toEqual([
      '1st, early_bird (you), 18 points',
      '2nd, filter_kaapi, 9 points',
    ])
  })

  test('renders the first rows of 300, and pins the reader’s', async () => {
    const entries = Array.from({ length: 300 }, (_, index) =>
      createRankingEntry(`Desk ${index}`, { rank: index + 1, score: 3, durationMs: 40_000 }),
    )

    await renderLeague(createRanking({ entries, userId: 'user-Desk 249' }))

    expect(getRowLabels().slice(10)).toEqual(['250th, Desk 249 (you), 3 out of 5 in 40 seconds'])
  })

  test('offers the quiz to a reader who has not played', async () => {
    const { router } = await renderLeague(createRanking({ userId: 'user-night_owl' }))

    await pressControl('Play today’s quiz')

    expect(router.getPathname()).toBe('/quiz')
  })
})

describe('inviting', () => {
  test('copies the code', async () => {
    const { services } = await renderLeague()

    await pressControl('Copy code')

    expect(services.sharing.copyText).toHaveBeenCalledWith('K7MQ4X')
  })

  test('shares the name, the code and the link', async () => {
    const { services } = await renderLeague()

    await pressControl('Invite')

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Join “Product team”, my daily news quiz league on First Chai.\n\n' +
        'Code: K7MQ4X\nhttps://firstchai.example.com/join/K7MQ4X',
    )
  })
})

describe('live updates', () => {
  test('the socket address holds no device id', async () => {
    const { socket } = await renderLeague()

    expect(socket.url).toBe(`wss://firstchai.example.com${LEAGUE_URL}/live`)
  })

  test('"Live" shows only while the socket is ready', async () => {
    const { socket } = await renderLeague()
    expect(screen.queryByText('Live')).toBeNull()

    await act(async () => socket.receiveFrame('ready'))
    expect(screen.getByText('Live')).toBeOnTheScreen()

    await act(async () => socket.close(1013))
    expect(screen.queryByText('Live')).toBeNull()
  })

  test('a refetch that fails after a change is retried', async () => {
    const { server, socket } = await renderLeague()
    server.onGet(RANKING_URL).networkError()
    await act(async () => socket.receiveFrame('changed'))
    await advanceTime(2_000)

    const league = createLeague({ name: 'Design team' })
    server.onGet(RANKING_URL).reply(200, createRanking({ league }))
    await advanceTime(RANKING_POLL_DELAY_MS)

    expect(screen.getByRole('heading', { name: 'Design team' })).toBeOnTheScreen()
  })

  test('a removal replaces the ranking with an explanation', async () => {
    const { server, socket } = await renderLeague()
    server.onGet(RANKING_URL).reply(404, LEAGUE_NOT_FOUND)

    await act(async () => socket.close(4404))
    await advanceTime(SETTLE_DELAY_MS)

    expect(screen.getByText('You’re no longer in this league')).toBeOnTheScreen()
    expect(screen.queryByText('filter_kaapi')).toBeNull()
  })

  test('leaving the screen closes the socket', async () => {
    const { socket } = await renderLeague()

    await pressControl('Back')

    expect(socket.readyState).toBe(WebSocket.CLOSED)
  })

  test('the new day’s ranking loads after IST midnight', async () => {
    const { server } = await renderLeague()
    const entries = [createRankingEntry('early_bird')]
    server.onGet(RANKING_URL).reply(200, createRanking({ date: '2027-01-09', entries }))

    jest.setSystemTime(IST_MIDNIGHT)
    await advanceTime(CLOCK_POLL_INTERVAL_MS)
    await advanceTime(RANKING_POLL_DELAY_MS)

    expect(getRowLabels()).toEqual(['early_bird (you), not played'])
  })
})

describe('offline', () => {
  async function relaunchOffline() {
    const runtime = await quitApp(await renderLeague())
    runtime.services.network.setState({ isConnected: false })
    await renderApp(runtime, LEAGUE_URL)
    await advanceTime(SETTLE_DELAY_MS)
  }

  test('shows the cached ranking with its time', async () => {
    await relaunchOffline()

    expect(screen.getByText('You’re offline. Last updated 7:12 am IST.')).toBeOnTheScreen()
    expect(getRowLabels()).toEqual(TODAY_ROWS)
  })

  test('labels a ranking from an earlier day with its date', async () => {
    await relaunchOffline()

    jest.setSystemTime(IST_MIDNIGHT)
    await advanceTime(CLOCK_POLL_INTERVAL_MS)

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Fri 8 Jan')
  })
})
