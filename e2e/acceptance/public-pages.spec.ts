import type { Page } from '@playwright/test'

import { TODAY } from '../support/DevServer'
import { expect, test } from '../support/fixtures'

function getPlaybackPosition(page: Page): Promise<number> {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime)
}

test('the public page plays the episode', async ({ page, server }) => {
  await page.goto(`${server.url}/brief/${TODAY}`)

  await page.getByRole('link', { name: 'Play', exact: true }).click()

  await expect(page.getByRole('link', { name: 'Pause' })).toBeVisible()
  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(0)
})

test('the public page plays an episode that first failed to load', async ({ page, server }) => {
  const playButton = page.getByRole('link', { name: 'Play', exact: true })
  await page.goto(`${server.url}/brief/${TODAY}`)
  await server.addFault({ pathPrefix: '/audio', statusCode: 503 })
  await playButton.click()
  await expect(page.getByRole('status')).toContainText('The audio didn’t load')
  await server.clearFaults()

  await playButton.click()

  await expect.poll(() => getPlaybackPosition(page)).toBeGreaterThan(0)
})
