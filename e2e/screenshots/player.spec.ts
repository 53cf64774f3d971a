import { captureScreen } from '../support/captureScreen'
import { TODAY } from '../support/DevServer'
import { fetchEdition, getStory, getStoryRoute, overrideEdition } from '../support/editions'
import { expect, test } from '../support/fixtures'
import {
  getDownloadToggle,
  openChapters,
  pressListen,
  selectChapter,
  waitForAudioTime,
} from '../support/player'

const MAX_LENGTH_HEADLINE =
  'Thiruvananthapuram Semiconductor Manufacturing wins ₹12,450 crore telecommunications order after a two-year negotiation.'

test('playback', async ({ device, page }) => {
  await device.setOptions({ isWifi: true })
  await device.launch()
  await expect(getDownloadToggle(page)).toBeChecked()
  await pressListen(page)
  await page.getByRole('button', { name: 'Forward 30 seconds' }).click()
  await waitForAudioTime(page, 31)
  await captureScreen(device, 'player/playing')

  await page.getByRole('button', { name: 'Playback speed' }).click()
  await captureScreen(device, 'player/speed')
  await page.getByRole('radio', { name: '1.25×' }).click()

  await getDownloadToggle(page).click()
  await captureScreen(device, 'player/delete-download')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await selectChapter(page, 'Product & Business')
  await page.getByRole('button', { name: 'Close', exact: true }).click()
  await captureScreen(device, 'player/mini-player')
})

test('hidden chapter and end', async ({ device, page }) => {
  await device.writeStore('preferences', { hiddenSections: ['stock_market'] })
  await device.launch()
  await pressListen(page)
  await selectChapter(page, 'Product & Business')
  const sheet = await openChapters(page)
  await captureScreen(device, 'player/chapters')
  await sheet.getByRole('button', { name: 'Close' }).click()
  await expect(sheet).toBeHidden()

  await page
    .getByRole('slider', { name: 'Playback position' })
    .click({ position: { x: 341, y: 22 } })
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible()
  await captureScreen(device, 'player/finished')
})

test('buffering', async ({ device, page, server }) => {
  await page.route(`${server.url}/audio/*`, () => {})
  await device.launch()
  await pressListen(page)
  await getDownloadToggle(page).click()
  await captureScreen(device, 'player/buffering')
})

test('failure and offline', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/audio', statusCode: 503 })
  await device.launch()
  await pressListen(page)
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await captureScreen(device, 'player/failed')

  await device.setAirplaneMode(true)
  await captureScreen(device, 'player/offline')

  await page.getByRole('button', { name: 'Close', exact: true }).click()
  await captureScreen(device, 'player/offline-card')
})

test('maximum-length headline', async ({ device, page, server }) => {
  const edition = await fetchEdition(server, TODAY)
  const story = getStory(edition, 4)
  story.headline = MAX_LENGTH_HEADLINE
  await overrideEdition(page, server, edition)
  await device.launch(getStoryRoute(story))
  await page.getByRole('button', { name: 'Listen from here' }).click()
  await page.getByRole('button', { name: 'Pause' }).click()
  await captureScreen(device, 'player/maximum-length')
})

test('audio pending', async ({ device, page, server }) => {
  const edition = await fetchEdition(server, TODAY)
  await overrideEdition(page, server, { ...edition, audioId: null, audio: null })
  await device.launch()
  await expect(page.getByText('Audio is on its way')).toBeVisible()
  await captureScreen(device, 'player/audio-pending')
})

test('empty', async ({ device, page }) => {
  await device.launch('/player')
  await expect(page.getByText('Nothing playing')).toBeVisible()
  await captureScreen(device, 'player/empty')
})
