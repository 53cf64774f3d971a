import { expect, type Locator, type Page } from '@playwright/test'

/** The clock of the browser's own audio element. */
export function getAudioTime(page: Page): Promise<number> {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime)
}

export async function waitForAudioTime(page: Page, positionSec: number): Promise<void> {
  await expect.poll(() => getAudioTime(page)).toBeGreaterThan(positionSec)
}

export async function pressListen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Listen in \d+ min/ }).click()
}

export async function openChapters(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Chapters' }).click()
  return page.getByRole('dialog', { name: 'Chapters' })
}

export async function selectChapter(page: Page, title: string): Promise<void> {
  const sheet = await openChapters(page)
  await sheet.getByRole('button', { name: title }).click()
  await expect(sheet).toBeHidden()
}

export function getDownloadToggle(page: Page): Locator {
  return page.getByRole('switch', { name: 'Download episode' })
}
