import type { Locator, Page, WebSocketRoute } from '@playwright/test'

import { expect, test } from '../support/fixtures'
import {
  createApiUser,
  createLeague,
  getLiveLabel,
  launchFullLeague,
  launchLeague,
} from '../support/leagues'
import { waitForStoredQueries } from '../support/queryStorage'
import { submitScore } from '../support/quizzes'

const RIVAL_ROW = { name: '1st, filter_kaapi, 5 out of 5 in 38 seconds' }
const MAX_RENDERED_ROW_COUNT = 100

/** The list grows as it measures rows, so one scroll does not reach a distant `row`. */
async function scrollUntilRendered(page: Page, row: Locator): Promise<void> {
  await expect(async () => {
    await page.getByRole('list').evaluate((list) => (list.scrollTop += list.clientHeight))
    expect(await row.count()).toBeGreaterThan(0)
  }).toPass({ intervals: [0] })
}

test('a score from a second device appears without a refresh', async ({ device, page, server }) => {
  const rival = createApiUser(server, 'filter_kaapi')
  await launchLeague(device, (await createLeague('Team A', device, [rival])).id)

  await submitScore(rival, 5, 38_000)

  await expect(page.getByRole('listitem', RIVAL_ROW)).toBeVisible()
})

test('a score submitted while the socket is down appears after it reconnects', async ({
  device,
  page,
  server,
}) => {
  const sockets: WebSocketRoute[] = []
  await page.routeWebSocket(/\/live$/, (socket) => {
    sockets.push(socket)
    socket.connectToServer()
  })
  const rival = createApiUser(server, 'filter_kaapi')
  await launchLeague(device, (await createLeague('Team A', device, [rival])).id)

  await Promise.all(sockets.map((socket) => socket.close({ code: 4408 })))
  await submitScore(rival, 5, 38_000)

  await expect(page.getByRole('listitem', RIVAL_ROW)).toBeVisible()
  await expect(getLiveLabel(page)).toBeVisible()
})

test('a league that is deleted while open is explained', async ({ device, page, server }) => {
  const owner = createApiUser(server, 'filter_kaapi')
  const league = await createLeague('Team A', owner, [device])
  await launchLeague(device, league.id)

  await owner.sendRequest('DELETE', `/leagues/${league.id}`)

  await expect(page.getByText('You’re no longer in this league')).toBeVisible()
})

test('an offline cold start shows the cached ranking with its time', async ({
  device,
  page,
  server,
}) => {
  const rival = createApiUser(server, 'filter_kaapi')
  const league = await createLeague('Team A', device, [rival])
  await submitScore(rival, 5, 38_000)
  await launchLeague(device, league.id)
  await waitForStoredQueries(page, 'leagues', 1)
  await device.setAirplaneMode(true)

  await device.launch(`/leagues/${league.id}`)

  await expect(page.getByRole('list')).toContainText('You’re offline. Last updated 7:12 am IST.')
  await expect(page.getByRole('listitem', RIVAL_ROW)).toBeVisible()
  await expect(getLiveLabel(page)).toBeHidden()
})

test('the own row is pinned only while it is off screen', async ({ device, page }) => {
  await launchFullLeague(device)
  const ownRows = page.getByRole('listitem', { name: '(you)' })
  const listedOwnRow = page.getByRole('list').getByRole('listitem', { name: '(you)' })
  await expect(ownRows.last()).toBeInViewport()
  await expect(listedOwnRow).not.toBeInViewport()

  await scrollUntilRendered(page, listedOwnRow)
  await listedOwnRow.evaluate((row) => row.scrollIntoView({ block: 'center' }))

  await expect(ownRows).toHaveCount(1)
})

for (const fontScale of [1, 2]) {
  test(`a league of 300 is virtualised at font scale ${fontScale}`, async ({ device, page }) => {
    await device.setOptions({ fontScale })
    const [response] = await Promise.all([
      page.waitForResponse('**/ranking', { timeout: 0 }),
      launchFullLeague(device),
    ])
    const lastRowName = `${(await response.json()).entries[299].nickname}, not played`
    const toggle = page.getByRole('button', { name: 'yet to play' })

    await scrollUntilRendered(page, toggle)
    await toggle.click()
    await scrollUntilRendered(page, page.getByRole('listitem', { name: lastRowName, exact: true }))

    await expect.poll(() => page.getByRole('listitem').count()).toBeLessThan(MAX_RENDERED_ROW_COUNT)
  })
}
