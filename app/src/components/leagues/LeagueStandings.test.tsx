import { screen } from '@testing-library/react-native'

import { createProfile } from '@test/factories/account'
import { createLeagueSummary } from '@test/factories/leagues'
import { createCountedAttempt } from '@test/factories/quizzes'
import { advanceTime } from '@test/renderApp'
import { createQuizRuntime, renderLoadedApp } from '@test/renderQuiz'
import { pressControl } from '@test/userActions'

const RETRY_DELAY_MS = 2_000

async function renderResult(status, leagues) {
  const profile = createProfile({ recentAttempts: [createCountedAttempt()] })
  const runtime = createQuizRuntime({ profile })
  runtime.server.onGet('/leagues').reply(status, leagues)
  const router = await renderLoadedApp(runtime, '/quiz')
  await advanceTime(RETRY_DELAY_MS)
  return { ...runtime, router }
}

test('shows the leader and the reader’s rank', async () => {
  await renderResult(200, [createLeagueSummary()])

  expect(screen.getByRole('button', { name: /^Product team\./ })).toHaveAccessibleName(
    'Product team. 2nd of 3. 1st, filter_kaapi, 5 out of 5 in 38 seconds. ' +
      '2nd, early_bird (you), 4 out of 5 in 41 seconds',
  )
})

test('sends a reader without leagues to the Leagues tab', async () => {
  const { router } = await renderResult(200, [])

  await pressControl(/Better with rivals/)

  expect(router.getPathname()).toBe('/leagues')
})

test('loads on Retry after a failure', async () => {
  const { server } = await renderResult(503)
  server.onGet('/leagues').reply(200, [createLeagueSummary()])

  await pressControl('Retry')

  expect(screen.getByText('2nd of 3')).toBeOnTheScreen()
})
