import { fireEvent, screen } from '@testing-library/react-native'

import { toggleSavedStory } from '@/lib/saved/savedStore'
import { createTestRuntime } from '@test/createTestRuntime'
import { createEditionSummary } from '@test/factories/editions'
import {
  createCorrection,
  createEditionWithFirstStory,
  createSavedStory,
} from '@test/factories/reading'
import { advanceTime, quitApp, renderApp } from '@test/renderApp'
import { renderEdition } from '@test/renderEdition'

const OLD_EDITION_ID = '2026-11-16'
const RETRY_DELAY_MS = 2_000

async function renderOldSavedStory(runtime = createTestRuntime()) {
  toggleSavedStory(createSavedStory(OLD_EDITION_ID))
  await renderApp(runtime, '/saved')
  await advanceTime(RETRY_DELAY_MS)
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(RETRY_DELAY_MS)
}

function serveOldEditionStatus(server, status) {
  server
    .onGet('/editions', { params: { month: '2026-11' } })
    .reply(200, [createEditionSummary(OLD_EDITION_ID, { status })])
}

test('lists a bookmarked story after a restart', async () => {
  const runtime = await renderEdition()
  fireEvent.press(screen.getAllByRole('button', { name: 'Save story' })[1])

  await renderApp(await quitApp(runtime), '/saved')

  expect(screen.getByText(/^Headline/)).toHaveTextContent('Headline 2')
})

test('shows a prompt once the last story is removed', async () => {
  await renderOldSavedStory()

  await pressButton('Remove from saved')

  expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen()
})

test('opens a story whose edition cannot be loaded', async () => {
  await renderOldSavedStory()

  await pressButton(/Headline 1/)

  expect(screen.getByText('Summary 1.')).toBeOnTheScreen()
})

test('keeps an open story on screen when its bookmark is removed', async () => {
  await renderOldSavedStory()
  await pressButton(/Headline 1/)

  await pressButton('Remove from saved')

  expect(screen.getByText('Summary 1.')).toBeOnTheScreen()
})

test('picks up a correction to an old edition', async () => {
  const runtime = createTestRuntime()
  const changes = { headline: 'Corrected headline', corrections: [createCorrection()] }
  serveOldEditionStatus(runtime.server, 'corrected')
  runtime.server
    .onGet(`/editions/${OLD_EDITION_ID}`)
    .reply(200, createEditionWithFirstStory(changes, OLD_EDITION_ID))

  await renderOldSavedStory(runtime)

  expect(screen.getByText('Corrected headline')).toBeOnTheScreen()
  expect(screen.getByText('Corrected')).toBeOnTheScreen()
})

test('does not download an edition that has no correction', async () => {
  const runtime = createTestRuntime()
  serveOldEditionStatus(runtime.server, 'published')

  await renderOldSavedStory(runtime)

  const urls = runtime.server.history.get.map((request) => request.url)
  expect(urls).not.toContain(`/editions/${OLD_EDITION_ID}`)
})

test('says when corrections could not be checked', async () => {
  await renderOldSavedStory()

  expect(screen.getByText(/Couldn’t check for corrections/)).toBeOnTheScreen()
})
