import type { Page } from '@playwright/test'

import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/fixtures'
import { setPushState } from '../support/push'

async function scrollToHeading(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).evaluate((heading) => heading.scrollIntoView())
}

test('settings', async ({ device, page }) => {
  await device.launch('/settings')
  await expect(page.getByRole('link', { name: 'Spotify' })).toBeVisible()
  await captureScreen(device, 'settings/top')
  await scrollToHeading(page, 'Podcast')
  await captureScreen(device, 'settings/channels')
})

test('denied permission', async ({ device, page }) => {
  await device.writeStore('preferences', { hiddenSections: ['product_business', 'stock_market'] })
  await device.launch('/settings')
  await setPushState(page, { permission: 'denied' })
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible()
  await captureScreen(device, 'settings/permission-denied')
})

test('reminder time', async ({ device, page }) => {
  await device.launch('/settings')
  await page.getByRole('button', { name: 'Morning reminder' }).click()
  await page.getByRole('radio', { name: '30 minutes past' }).click()
  await captureScreen(device, 'settings/reminder-time')
  await page.getByRole('radio', { name: '6 o’clock' }).click()
  await captureScreen(device, 'settings/reminder-time-early')
})

test('channels loading', async ({ device, page }) => {
  await page.route('**/channels', () => {})
  await device.launch('/settings')
  await scrollToHeading(page, 'Podcast and messages')
  await captureScreen(device, 'settings/channels-loading')
})

test('offline channels and data deletion', async ({ device, page }) => {
  await device.setAirplaneMode(true)
  await device.launch('/settings')
  await expect(page.getByText('These links didn’t load')).toBeVisible()
  await scrollToHeading(page, 'Podcast and messages')
  await captureScreen(device, 'settings/channels-offline')

  await page.getByRole('button', { name: 'Delete my data' }).click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(device, 'settings/delete-data')
  await page.getByRole('button', { name: 'Delete everything' }).click()
  await captureScreen(device, 'settings/delete-data-offline')
})

test('about', async ({ device, page }) => {
  await device.launch('/settings/about')
  await expect(page.getByRole('heading', { name: 'How the brief is made' })).toBeVisible()
  await captureScreen(device, 'settings/about')
  await scrollToHeading(page, 'Not investment advice')
  await captureScreen(device, 'settings/about-data')
  await scrollToHeading(page, 'Word lists for the name filter')
  await captureScreen(device, 'settings/about-credits')
})
