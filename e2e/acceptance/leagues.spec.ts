import { expect, test } from '../support/fixtures'
import {
  createApiUser,
  createLeague,
  FULL_LEAGUE_CODE,
  launchLeague,
  selectLeagueOption,
  submitInviteCode,
} from '../support/leagues'
import { completeOnboarding } from '../support/onboarding'

test('check 1: after a fresh install, Leagues is empty with prompts', async ({
  freshDevice,
  page,
}) => {
  await freshDevice.launch()
  await completeOnboarding(page, 'early_bird')

  await page.getByRole('tab', { name: 'Leagues' }).click()

  await expect(page.getByRole('heading', { name: 'Who knows the news best?' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Create a league' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Join a league' })).toBeVisible()
})

test('check 8: a second device joins a new league with its lower-case code', async ({
  device,
  page,
  installOtherDevice,
}) => {
  await device.launch('/leagues')
  await page.getByRole('button', { name: 'Create a league' }).click()
  await page.getByRole('textbox', { name: 'League name' }).fill('Team A')
  await page.getByRole('button', { name: 'Create league' }).click()
  const code = await page.getByText(/^[A-HJ-NP-Z2-9]{6}$/).innerText()
  const otherDevice = await installOtherDevice()
  await otherDevice.skipOnboarding('filter_kaapi')
  await otherDevice.launch('/leagues')

  await submitInviteCode(otherDevice.page, code.toLowerCase())

  await expect(otherDevice.page.getByRole('listitem')).toHaveText([/filter_kaapi/, /early_bird/])
  await expect(page.getByRole('listitem')).toHaveText([/early_bird/, /filter_kaapi/])
})

test('check 9: joining a league of 300 shows "League is full"', async ({ device, page }) => {
  await device.launch('/leagues')

  await submitInviteCode(page, FULL_LEAGUE_CODE)

  await expect(page.getByRole('dialog').getByText('League is full')).toBeVisible()
})

test('an invite link outlasts onboarding and joins on a tap', async ({
  freshDevice,
  page,
  server,
}) => {
  const league = await createLeague('Team A', createApiUser(server, 'filter_kaapi'))
  await freshDevice.launch(`/join/${league.code.toLowerCase()}`)
  await completeOnboarding(page, 'early_bird')
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(league.code)

  await page.getByRole('button', { name: 'Join league' }).click()

  await expect(page.getByText('2 of 300 members')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('the shared invite leads to a public page that opens the app', async ({
  device,
  page,
  server,
}) => {
  const league = await createLeague('Team A', device)
  await launchLeague(device, league.id)

  const message = await device.captureSharedText(() =>
    page.getByRole('button', { name: 'Invite' }).click(),
  )
  await page.goto(server.url + message.slice(message.indexOf('/join/')))

  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `firstchai://join/${league.code}`,
  )
})

test('the member named on leaving becomes the owner', async ({ device, page, server }) => {
  const earliestMember = createApiUser(server, 'filter_kaapi')
  const members = [earliestMember, createApiUser(server, 'Desk 12')]
  await launchLeague(device, (await createLeague('Team A', device, members)).id)
  await selectLeagueOption(page, 'Leave league')
  await expect(page.getByText('filter_kaapi has been here the longest')).toBeVisible()

  await page.getByRole('button', { name: 'Leave league' }).click()

  await expect(page.getByRole('heading', { name: 'Who knows the news best?' })).toBeVisible()
  const [league] = await earliestMember.sendRequest('GET', '/leagues')
  expect(league.ownerId).toBe((await earliestMember.sendRequest('GET', '/users/me')).id)
})

test('the owner removes a member', async ({ device, page, server }) => {
  const member = createApiUser(server, 'filter_kaapi')
  await launchLeague(device, (await createLeague('Team A', device, [member])).id)
  await selectLeagueOption(page, 'Remove a member')

  await page.getByRole('button', { name: 'Remove filter_kaapi' }).click()
  await page.getByRole('button', { name: 'Remove member' }).click()

  await expect(page.getByRole('listitem')).toHaveText([/early_bird/])
  expect(await member.sendRequest('GET', '/leagues')).toEqual([])
})

test('deleting a league returns to an empty list', async ({ device, page }) => {
  await createLeague('Team A', device)
  await device.launch('/leagues')
  await page.getByRole('button', { name: 'Team A' }).click()
  await selectLeagueOption(page, 'Delete league')

  await page.getByRole('button', { name: 'Delete league' }).click()

  await expect(page.getByRole('heading', { name: 'Who knows the news best?' })).toBeVisible()
  await expect(page.getByText('Team A')).toHaveCount(0)
})

test('an open sheet closes when the owner deletes the league', async ({ device, page, server }) => {
  const owner = createApiUser(server, 'filter_kaapi')
  const league = await createLeague('Team A', owner, [device])
  await launchLeague(device, league.id)
  await selectLeagueOption(page, 'Leave league')

  await owner.sendRequest('DELETE', `/leagues/${league.id}`)

  await expect(page.getByRole('button', { name: 'Go to Leagues' })).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})
