import type { Page } from '@playwright/test'

import { TODAY } from '../support/DevServer'
import { fetchEdition, getStory, getStoryRoute } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { launchAtCard } from '../support/launchAtCard'

/** The stories and the market card. */
const CARD_COUNT_BEFORE_END = 13

async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(340, 320)
  await page.mouse.down()
  await page.mouse.move(60, 320, { steps: 10 })
  await page.mouse.up()
}

test('a section hidden in Settings leaves Today', async ({ device, page }) => {
  await device.launch('/settings')

  await page.getByRole('switch', { name: 'Stock Market' }).click()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByRole('radio')).toHaveText(['All', 'AI & Tech', 'Product & Business'])
  await expect(page.getByRole('heading', { name: 'Stock Market' })).toHaveCount(0)
})

test('hiding the last visible section is refused', async ({ device, page }) => {
  await device.writeStore('preferences', { hiddenSections: ['ai_tech', 'product_business'] })
  await device.launch('/settings')

  await page.getByRole('switch', { name: 'Stock Market' }).click()

  await expect(page.getByText('Keep at least one section')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByRole('heading', { name: 'Stock Market' })).toBeVisible()
})

test('the swipe reader shows one story, and its last card offers the quiz', async ({
  device,
  page,
  server,
}) => {
  const story = getStory(await fetchEdition(server, TODAY), 0)
  await device.launch()

  await page.getByRole('button', { name: 'Switch to swipe cards' }).click()

  const card = page.getByRole('article')
  await expect(card).toHaveCount(1)
  await expect(card).toContainText(story.summary)
  await expect(card).toContainText(story.takeaway)
  await expect(card.getByRole('button', { name: `Read on ${story.sourceName}` })).toBeVisible()
  for (let index = 0; index < CARD_COUNT_BEFORE_END; index += 1) {
    await page.getByRole('button', { name: 'Next card' }).click()
  }
  await expect(card.getByRole('button', { name: 'Take the quiz' })).toBeInViewport()
})

test('a swipe moves to the next card, which a restart keeps', async ({ device, page, server }) => {
  const secondStory = getStory(await fetchEdition(server, TODAY), 1)
  await device.writeStore('preferences', { readerMode: 'swipe' })
  await device.launch()
  await expect(page.getByRole('heading', { name: '1 of 12' })).toBeVisible()

  await swipeLeft(page)

  await expect(page.getByText(secondStory.headline)).toBeInViewport({ ratio: 1 })
  await device.launch()
  await expect(page.getByRole('article')).toContainText(secondStory.headline)
})

test('the list opens at the current card', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, TODAY), 6)
  await launchAtCard(device, story.id)

  await page.getByRole('button', { name: 'Switch to list' }).click()

  await expect(page.getByRole('radio', { name: 'All' })).toBeInViewport()
  await expect(page.getByText(story.headline)).toBeInViewport()
})

test('the swipe reader opens at the story that the list was scrolled to', async ({
  device,
  page,
  server,
}) => {
  const story = getStory(await fetchEdition(server, TODAY), 5)
  await device.launch()
  await page.getByText(story.headline).evaluate((element) => element.scrollIntoView())

  // The first such button scrolled away with the header.
  await page.getByRole('button', { name: 'Switch to swipe cards' }).nth(1).click()

  await expect(page.getByRole('heading', { name: '6 of 12' })).toBeVisible()
})

test('the list opens at the same story after a restart', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, TODAY), 5)
  await device.launch()
  await page.getByText(story.headline).evaluate((element) => element.scrollIntoView())
  await page.waitForFunction(
    (storyId) => localStorage.getItem('firstchai.readingPositions')?.includes(storyId),
    story.id,
  )

  await device.launch()

  await expect(page.getByText(story.headline)).toBeInViewport({ ratio: 1 })
})

test('the last card survives a change to the list and back', async ({ device, page }) => {
  await launchAtCard(device, 'end')
  await page.getByRole('button', { name: 'Switch to list' }).click()

  await page.getByRole('button', { name: 'Switch to swipe cards' }).nth(1).click()

  await expect(page.getByRole('heading', { name: 'All done' })).toBeVisible()
})

test('a shared story links to its anchor on the public page', async ({ device, page, server }) => {
  const edition = await fetchEdition(server, TODAY)
  const story = getStory(edition, 7)
  await device.launch(getStoryRoute(story))

  const text = await device.captureSharedText(() =>
    page.getByRole('button', { name: 'Share story' }).click(),
  )

  const link = `${edition.pageUrl}#${story.id}`
  expect(text).toBe(`${story.headline}\n\n${story.takeaway}\n\n${link}`)
  await page.goto(link)
  await expect(page.locator(':target')).toContainText(story.headline)
})
