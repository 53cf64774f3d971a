import type { Page } from '@playwright/test'

import type { AudioEpisode, Story } from '../../app/src/api/types'
import type { DevServer } from '../support/DevServer'
import { fetchEdition, getStory, getStoryRoute } from '../support/editions'
import { openConsole } from '../support/editorConsole'
import { expect, test } from '../support/fixtures'
import {
  getAudioTime,
  getDownloadToggle,
  openChapters,
  pressListen,
  selectChapter,
  waitForAudioTime,
} from '../support/player'

const YESTERDAY = '2027-01-07'
const RENDERING_TIMEOUT_MS = 180_000

async function fetchLatestEpisode(server: DevServer): Promise<AudioEpisode> {
  return (await server.sendRequest('GET', '/editions/latest')).audio
}

async function correctHeadline(editorPage: Page, server: DevServer, story: Story): Promise<void> {
  await openConsole(editorPage, server, getStoryRoute(story))
  await editorPage.getByLabel('Headline').fill(`Update: ${story.headline}`)
  await editorPage.getByLabel('Note to readers').fill('We have rewritten the headline.')
  await editorPage.getByRole('button', { name: 'Publish correction' }).click()
  await expect(editorPage.getByRole('status')).toContainText('Correction published')
}

async function listFileNames(page: Page): Promise<string[]> {
  await page.waitForFunction(() => window.previewServices !== undefined)
  return page.evaluate(() => window.previewServices.episodeFiles.listFileNames())
}

test('a section hidden in Settings leaves the chapter list', async ({ device, page }) => {
  await device.launch('/settings')
  await page.getByRole('switch', { name: 'Stock Market' }).click()
  await page.getByRole('button', { name: 'Back' }).click()

  await pressListen(page)
  const sheet = await openChapters(page)

  await expect(sheet.getByRole('button', { name: /\d+ min/ })).toHaveText([
    /AI & Tech/,
    /Product & Business/,
  ])
})

test('a downloaded episode plays with chapters after a cold start in airplane mode', async ({
  device,
  page,
  server,
}) => {
  const { chapters } = await fetchLatestEpisode(server)
  await device.launch()
  await getDownloadToggle(page).click()
  await expect(getDownloadToggle(page)).toBeChecked()
  await page.waitForFunction(() =>
    localStorage.getItem('firstchai.queries')?.includes('latestEditionId'),
  )
  await device.setAirplaneMode(true)
  await device.launch()

  await pressListen(page)
  await waitForAudioTime(page, 1)
  await selectChapter(page, 'Stock Market')

  await waitForAudioTime(page, chapters[2]!.startSec + 1)
  await expect(page.locator('audio')).toHaveAttribute('src', /^blob:/)
})

test('playback continues from the greeting past a hidden chapter', async ({
  device,
  page,
  server,
}) => {
  const { chapters } = await fetchLatestEpisode(server)
  await device.writeStore('preferences', { hiddenSections: ['ai_tech'] })
  await device.writeStore('player', { rate: 2 })
  await device.launch()

  await pressListen(page)

  await waitForAudioTime(page, chapters[1]!.startSec)
})

test('a tap on the scrubber seeks the audio', async ({ device, page, server }) => {
  const { durationSec } = await fetchLatestEpisode(server)
  await device.launch()
  await pressListen(page)
  await waitForAudioTime(page, 0)
  await page.getByRole('button', { name: 'Pause' }).click()

  await page.getByRole('slider', { name: 'Playback position' }).click()

  await expect.poll(() => getAudioTime(page)).toBe(Math.round(durationSec / 2))
})

test('position and speed survive a restart', async ({ device, page }) => {
  await device.launch()
  await pressListen(page)
  await selectChapter(page, 'Product & Business')
  await page.getByRole('button', { name: 'Playback speed' }).click()
  await page.getByRole('radio', { name: '1.5×' }).click()
  await page.getByRole('button', { name: 'Pause' }).click()
  const pausedSec = await getAudioTime(page)

  await device.launch()
  const playButton = page.getByRole('toolbar').getByRole('button', { name: 'Play', exact: true })
  await expect(playButton).toBeVisible()
  await expect(page.locator('audio')).toHaveCount(0)
  await playButton.click()

  await waitForAudioTime(page, pausedSec)
  await expect(page.locator('audio')).toHaveJSProperty('playbackRate', 1.5)
})

test('on Wi-Fi, the audio of a correction replaces the download', async ({
  context,
  device,
  page,
  server,
}) => {
  test.slow()
  // Other tests expect today's edition to keep its text.
  await server.setClock(`${YESTERDAY}T09:00:00+05:30`)
  const story = getStory(await fetchEdition(server, YESTERDAY), -1)
  const originalEpisode = await fetchLatestEpisode(server)
  await device.setOptions({ isWifi: true })
  await device.launch()
  await expect.poll(() => listFileNames(page)).toEqual([`${originalEpisode.id}.mp3`])

  await correctHeadline(await context.newPage(), server, story)
  await expect
    .poll(async () => (await fetchLatestEpisode(server)).id, { timeout: RENDERING_TIMEOUT_MS })
    .not.toBe(originalEpisode.id)
  await device.launch()

  const correctedEpisode = await fetchLatestEpisode(server)
  await expect.poll(() => listFileNames(page)).toEqual([`${correctedEpisode.id}.mp3`])
})
