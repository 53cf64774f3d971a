import { randomUUID } from 'node:crypto'

import { expect, type Locator, type Page } from '@playwright/test'

import type { Device } from './Device'
import type { DevServer } from './DevServer'

export const SAMPLE_LEAGUE_CODE = 'K7MQ4X'
export const FULL_LEAGUE_CODE = 'FULL23'

export type ApiUser = Pick<Device, 'sendRequest'>

/** A user without a browser. */
export function createApiUser(server: DevServer, nickname: string): ApiUser {
  const headers = { 'X-Device-Id': `${randomUUID()}; nickname=${encodeURIComponent(nickname)}` }
  return {
    sendRequest: (method, route, body) => server.sendRequest(method, route, { body, headers }),
  }
}

export async function createLeague(name: string, owner: ApiUser, members: ApiUser[] = []) {
  const league = await owner.sendRequest('POST', '/leagues', { name })
  for (const member of members) {
    await member.sendRequest('POST', '/leagues/join', { code: league.code })
  }
  return league
}

export function getLiveLabel(page: Page): Locator {
  return page.getByText('Live', { exact: true })
}

export async function launchLeague(device: Device, leagueId: string): Promise<void> {
  await device.launch(`/leagues/${leagueId}`)
  await expect(getLiveLabel(device.page)).toBeVisible()
}

/** Opens the seeded league of 300 as one of its members, who has played today. */
export async function launchFullLeague(device: Device): Promise<void> {
  const { page } = device
  await page.evaluate(() =>
    localStorage.setItem('firstchai.deviceId', '00000000-0000-4000-8000-000000000201'),
  )
  await device.launch('/leagues')
  await page.getByRole('button', { name: 'Campus Finance Society' }).click()
  await expect(getLiveLabel(page)).toBeVisible()
}

export async function submitInviteCode(page: Page, code: string): Promise<void> {
  await page.getByRole('button', { name: 'Join a league' }).click()
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await page.getByRole('button', { name: 'Join league' }).click()
}

export async function selectLeagueOption(page: Page, name: string): Promise<void> {
  const menu = page.getByRole('dialog', { name: 'League options' })
  await page.getByRole('button', { name: 'League options' }).click()
  await menu.getByRole('button', { name }).click()
  await expect(menu).toBeHidden()
}
