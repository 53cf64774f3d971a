import type { Route } from '@playwright/test'

import { expect, test } from '../support/fixtures'

test('a recovery code that arrives as its sheet closes is still shown', async ({
  device,
  page,
}) => {
  const routePromise = new Promise<Route>((resolve) => page.route('**/recovery-code', resolve))
  await device.launch('/profile')
  await page.getByRole('button', { name: 'Recovery code' }).click()
  await page.getByRole('button', { name: 'Get my code' }).click()
  const route = await routePromise

  await page.getByRole('button', { name: 'Close' }).click()
  await route.continue()

  await expect(page.getByRole('button', { name: 'Get my code' })).toBeHidden()
  await page.getByRole('button', { name: 'I’ve saved it' }).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a sheet closed from its backdrop can be opened again', async ({ device, page }) => {
  const row = page.getByRole('button', { name: 'Morning reminder' })
  await device.launch('/settings')
  await row.click()
  await page.getByRole('radio', { name: '30 minutes past' }).click()

  await page.mouse.click(200, 20)
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await row.click()

  await expect(page.getByRole('radio', { name: '0 minutes past', exact: true })).toBeChecked()
})
