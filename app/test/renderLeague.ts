import { screen } from '@testing-library/react-native'

import { createTestRuntime } from './createTestRuntime'
import { createRanking, LEAGUE_URL, RANKING_URL } from './factories/leagues'
import { installFakeWebSocket } from './fakeWebSocket'
import { advanceTime, renderApp } from './renderApp'
import { SETTLE_DELAY_MS } from './userActions'

/** Opens a league's screen. Its socket is not ready yet. */
export async function renderLeague(ranking = createRanking()) {
  const sockets = installFakeWebSocket()
  const runtime = createTestRuntime()
  runtime.server.onGet(RANKING_URL).reply(200, ranking)
  const router = await renderApp(runtime, LEAGUE_URL)
  await advanceTime(SETTLE_DELAY_MS)
  return { ...runtime, router, socket: sockets[0] }
}

/** The labels of the ranking's rows, without the pinned copy of the reader's row. */
export function getRowLabels() {
  return [...new Set(screen.getAllByRole('listitem').map((row) => row.props['aria-label']))]
}
