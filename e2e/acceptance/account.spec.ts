import type { Page } from '@playwright/test'

import type { Device } from '../support/Device'
import { TODAY } from '../support/DevServer'
import { fetchEdition, getStory, getStoryRoute } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { completeOnboarding, finishOnboarding, submitRecoveryCode } from '../support/onboarding'

async function recoverUser(device: Device, code: string): Promise<void> {
  await device.page.getByRole('button', { name: 'I have a recovery code' }).click()
  await submitRecoveryCode(device.page, code)
  await finishOnboarding(device.page)
}

async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

test('onboarding a fresh install leads to Today, with no leagues or badges', async ({
  freshDevice,
  page,
  server,
}) => {
  await freshDevice.launch()
  await completeOnboarding(page, 'கார்த்திக்')

  await expect(
    page.getByText(getStory(await fetchEdition(server, 'latest'), 0).headline),
  ).toBeVisible()
  for (const name of ['AI & Tech', 'Product & Business', 'Stock Market']) {
    await expect(page.getByRole('radio', { name })).toBeAttached()
  }
  await selectTab(page, 'Leagues')
  await expect(page.getByRole('button', { name: 'Create a league' })).toBeVisible()
  await selectTab(page, 'Profile')
  await expect(page.getByRole('button', { name: 'Locked' })).toHaveCount(5)
})

test('onboarding refuses profanity that underscores split', async ({ freshDevice, page }) => {
  await freshDevice.launch()
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Sh_iT')
  await page.getByRole('button', { name: 'Continue' }).click()
  await expect(page.getByText('Choose a nickname without offensive words')).toBeVisible()
})

test('a story link that opened a fresh install is shown after onboarding', async ({
  freshDevice,
  page,
  server,
}) => {
  const story = getStory(await fetchEdition(server, TODAY), 1)
  await freshDevice.launch(getStoryRoute(story))
  await completeOnboarding(page, 'Dikshit')
  await expect(page.getByRole('heading', { name: story.headline })).toBeVisible()
})

test('a nickname chosen offline and refused later can be replaced', async ({
  freshDevice,
  page,
}) => {
  await freshDevice.setAirplaneMode(true)
  await freshDevice.launch()
  await completeOnboarding(page, 'Sh_iT')
  await selectTab(page, 'Profile')
  await freshDevice.setAirplaneMode(false)

  await page.getByRole('textbox', { name: 'Nickname' }).fill('Harshit')
  await page.getByRole('button', { name: 'Save nickname' }).click()
  await expect(page.getByRole('heading', { name: 'Harshit' })).toBeVisible()
})

test('a reinstall that keeps the device id renames the existing user', async ({ device, page }) => {
  const { id } = await device.sendRequest('GET', '/users/me')
  await device.writeStore('account', {})
  await device.launch()
  await completeOnboarding(page, 'प्रिया')
  expect(await device.sendRequest('GET', '/users/me')).toMatchObject({ id, nickname: 'प्रिया' })
})

test('a recovery code moves the user to a new phone', async ({
  device,
  page,
  installOtherDevice,
}) => {
  await device.sendRequest('POST', '/leagues', { name: 'Moving Day' })
  await device.launch('/profile')
  await page.getByRole('button', { name: 'Recovery code' }).click()
  await page.getByRole('button', { name: 'Get my code' }).click()
  const code = await page.getByRole('dialog').getByRole('group').innerText()

  const newDevice = await installOtherDevice()
  await newDevice.launch()
  await recoverUser(newDevice, code.toLowerCase())
  await selectTab(newDevice.page, 'Leagues')
  await expect(newDevice.page.getByText('Moving Day')).toBeVisible()
})

test('a revoked phone says so, and can take the user back', async ({
  device,
  page,
  installOtherDevice,
}) => {
  const { code } = await device.sendRequest('POST', '/users/me/recovery-code')
  const newDevice = await installOtherDevice()
  await newDevice.sendRequest('POST', '/users/recover', { code })

  await device.launch('/profile')
  await expect(page.getByText('You’ve moved to another phone')).toBeVisible()
  await page.getByRole('button', { name: 'Start afresh' }).click()
  await recoverUser(device, code)
  await selectTab(page, 'Profile')
  await expect(page.getByRole('heading', { name: 'early_bird' })).toBeVisible()
})

test('deleting data passes on a league and starts again', async ({
  device,
  page,
  installOtherDevice,
}) => {
  const league = await device.sendRequest('POST', '/leagues', { name: 'Inheritance' })
  const memberDevice = await installOtherDevice()
  await memberDevice.skipOnboarding('second_member')
  await memberDevice.sendRequest('POST', '/leagues/join', { code: league.code })
  const member = await memberDevice.sendRequest('GET', '/users/me')

  await device.launch('/settings')
  await page.getByRole('button', { name: 'Delete my data' }).click()
  await page.getByRole('button', { name: 'Delete everything' }).click()
  await completeOnboarding(page, 'new_reader')

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible()
  expect(await memberDevice.sendRequest('GET', '/leagues')).toMatchObject([
    { ownerId: member.id, memberCount: 1 },
  ])
})
