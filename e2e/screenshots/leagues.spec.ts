import type { Page } from '@playwright/test'

import { captureScreen } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import type { Device } from '../support/Device'
import type { DevServer } from '../support/DevServer'
import { expect, test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import {
  createApiUser,
  createLeague,
  FULL_LEAGUE_CODE,
  getLiveLabel,
  launchFullLeague,
  launchLeague,
  SAMPLE_LEAGUE_CODE,
  selectLeagueOption,
  submitInviteCode,
} from '../support/leagues'
import { waitForStoredQueries } from '../support/queryStorage'
import { submitScore } from '../support/quizzes'

const LONGEST_LEAGUE_NAME = 'Thiruvananthapuram Morning Markets Forum'
const RIVALS = [
  { nickname: 'filter_kaapi', score: 5, durationMs: 38_000 },
  { nickname: 'Nifty Fifty', score: 4, durationMs: 47_000 },
  { nickname: 'metro_reader', score: 4, durationMs: 55_000 },
  { nickname: 'Desk 12', score: 3, durationMs: 33_000 },
  { nickname: 'long_only', score: 3, durationMs: 62_000 },
]

async function createProductTeam(device: Device, server: DevServer) {
  const members = [createApiUser(server, 'Standup Late'), createApiUser(server, 'night_owl')]
  for (const { nickname, score, durationMs } of RIVALS) {
    const rival = createApiUser(server, nickname)
    await submitScore(rival, score, durationMs)
    members.push(rival)
  }
  return createLeague('Product team', device, members)
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('creating a first league', async ({ device, page }) => {
  await device.launch('/leagues')
  await captureWhenVisible(device, page.getByText('Who knows the news best?'), 'leagues/empty')

  await submitInviteCode(page, FULL_LEAGUE_CODE)
  await captureWhenVisible(device, page.getByText('League is full'), 'leagues/join-error')
  await closeSheet(page)

  await page.getByRole('button', { name: 'Create a league' }).click()
  await page.getByRole('textbox', { name: 'League name' }).fill('Team A')
  await captureScreen(device, 'leagues/create')

  await page.getByRole('button', { name: 'Create league' }).click()
  await captureWhenVisible(device, getLiveLabel(page), 'leagues/created')
})

test('invite link', async ({ device, page }) => {
  await device.launch(`/join/${SAMPLE_LEAGUE_CODE}`)
  await captureWhenVisible(device, page.getByRole('dialog'), 'leagues/invite-link')
})

test('list and ranking', async ({ device, page, server }) => {
  await createProductTeam(device, server)
  await device.sendRequest('POST', '/leagues/join', { code: SAMPLE_LEAGUE_CODE })
  await createLeague(LONGEST_LEAGUE_NAME, device, [createApiUser(server, 'Amma')])
  await device.launch('/leagues')
  await captureWhenVisible(device, page.getByText('Product team'), 'leagues/list-unplayed')

  await page.getByText('Product team').click()
  await captureWhenVisible(device, getLiveLabel(page), 'leagues/today-unplayed')

  await submitScore(device, 4, 41_000)
  await captureWhenVisible(device, page.getByText('6 of 8 have played'), 'leagues/today')

  await page.getByRole('button', { name: 'Back' }).click()
  await captureWhenVisible(device, page.getByText('You lead with 4/5'), 'leagues/list')

  await page.getByText('Third Floor Chai Club').click()
  await page.getByRole('radio', { name: 'This week' }).click()
  await captureScreen(device, 'leagues/week')
  // Other screenshots show the sample league too.
  await device.sendRequest('DELETE', '/users/me')
})

test('full league', async ({ device }) => {
  await launchFullLeague(device)
  await captureScreen(device, 'leagues/full')
})

test('maximum-length text', async ({ freshDevice: device, server }) => {
  await device.skipOnboarding('Thiruvananthapuram_1')
  const rival = createApiUser(server, 'W'.repeat(20))
  await submitScore(rival, 5, 299_000)
  await submitScore(device, 0, 3_600_000)
  const members = [rival, createApiUser(server, 'अनन्या श्रीवास्तव')]
  await launchLeague(device, (await createLeague(LONGEST_LEAGUE_NAME, device, members)).id)
  await captureScreen(device, 'leagues/maximum-length')
})

test('owner actions', async ({ device, page, server }) => {
  await launchLeague(device, (await createProductTeam(device, server)).id)
  await page.getByRole('button', { name: 'League options' }).click()
  await captureScreen(device, 'leagues/options')
  await closeSheet(page)

  const optionsByState = {
    rename: 'Rename league',
    'reset-code': 'Reset invite code',
    leave: 'Leave league',
    delete: 'Delete league',
  }
  for (const [state, option] of Object.entries(optionsByState)) {
    await selectLeagueOption(page, option)
    await captureScreen(device, `leagues/${state}`)
    await closeSheet(page)
  }

  await selectLeagueOption(page, 'Remove a member')
  await captureScreen(device, 'leagues/members')

  await page.getByRole('textbox', { name: 'Find a member' }).fill('Zoya')
  await captureScreen(device, 'leagues/members-no-match')

  await page.getByRole('button', { name: 'Show everyone' }).click()
  await page.getByRole('button', { name: 'Remove Desk 12' }).click()
  await device.setAirplaneMode(true)
  await page.getByRole('button', { name: 'Remove member' }).click()
  await captureWhenVisible(
    device,
    page.getByText('We can’t reach First Chai'),
    'leagues/remove-member-failed',
  )
})

test('offline', async ({ device, page, server }) => {
  await createProductTeam(device, server)
  await submitScore(device, 4, 41_000)
  await device.launch('/leagues')
  await page.getByText('Product team').click()
  await waitForStoredQueries(page, 'leagues', 2)
  await device.setAirplaneMode(true)
  await captureScreen(device, 'leagues/offline')

  await server.setClock('2027-01-11T07:12:00+05:30')
  await device.launch('/leagues')
  await captureWhenVisible(device, page.getByText('8 members'), 'leagues/list-earlier-day')

  await page.getByText('Product team').click()
  await captureScreen(device, 'leagues/offline-earlier-day')
})

test('deleted leagues', async ({ device, page, server }) => {
  const owner = createApiUser(server, 'filter_kaapi')
  const leagues = [
    await createLeague(LONGEST_LEAGUE_NAME, owner, [device]),
    await createLeague('Product team', owner, [device]),
  ]
  await device.launch('/leagues')
  await page.getByText('Product team').click()
  for (const { id } of leagues) await owner.sendRequest('DELETE', `/leagues/${id}`)
  await captureWhenVisible(
    device,
    page.getByText('You’re no longer in this league'),
    'leagues/removed',
  )

  await page.getByRole('button', { name: 'Go to Leagues' }).click()
  await captureWhenVisible(device, page.getByRole('button', { name: 'OK' }), 'leagues/list-removed')
})

for (const [screen, route] of Object.entries({
  list: '/leagues',
  ranking: '/leagues/00000000-0000-4000-8000-000000000000',
})) {
  test(`${screen} loading and error`, async ({ device, page, server }) => {
    await holdRequests(page, `${server.url}/**`)
    await device.launch(route)
    await captureWhenVisible(
      device,
      page.getByRole('progressbar', { name: 'Loading' }),
      `leagues/${screen}-loading`,
    )

    await device.setAirplaneMode(true)
    await device.launch(route)
    await captureWhenVisible(
      device,
      page.getByRole('heading', { name: 'No connection' }),
      `leagues/${screen}-error`,
    )
  })
}
