import { openConsole } from '../support/editorConsole'
import { expect, test } from '../support/fixtures'
import { waitForStoredQueries } from '../support/queryStorage'
import { fetchVoicesWeek, LAST_WEEK, THIS_WEEK } from '../support/voices'

test('the Voices tab opens a credited long read', async ({ device, page, server }) => {
  const piece = (await fetchVoicesWeek(server, THIS_WEEK)).pieces[0]!
  await device.launch()

  await page.getByRole('tab', { name: 'Voices' }).click()
  await page.getByRole('button', { name: piece.title }).click()

  await expect(page.getByRole('heading', { name: piece.title })).toBeVisible()
  await expect(page.getByRole('link', { name: 'Open the original' })).toContainText(
    `${piece.sourcePerson}, ${piece.sourceOutlet}`,
  )
})

test('pressing the current tab scrolls to the top', async ({ device, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await device.launch('/voices')
  await page.getByRole('heading', { name: 'Weekend essays' }).scrollIntoViewIfNeeded()
  const title = page.getByRole('heading', { name: 'Voices' })
  await expect(title).not.toBeInViewport()

  await page.getByRole('tab', { name: 'Voices' }).click()

  await expect(title).toBeInViewport()
})

test('the progress bar is full at the end of a piece', async ({ device, page, server }) => {
  const piece = (await fetchVoicesWeek(server, THIS_WEEK)).pieces.at(-1)!
  await device.launch(`/voices/${piece.id}`)

  await page.getByRole('heading', { name: piece.title }).hover()
  await page.mouse.wheel(0, 20_000)

  const progressBar = page.getByTestId('reading-progress')
  await expect.poll(async () => (await progressBar.boundingBox())?.width).toBe(390)
})

test('a piece reads offline although Voices was never opened', async ({ device, page, server }) => {
  const piece = (await fetchVoicesWeek(server, THIS_WEEK)).pieces[0]!
  await device.launch()
  await waitForStoredQueries(page, 'voicesWeek', 2)
  await device.setAirplaneMode(true)

  await device.launch('/voices')
  await page.getByRole('button', { name: piece.title }).click()

  await expect(page.getByRole('heading', { name: piece.title })).toBeVisible()
})

test('a piece that an editor unpublishes leaves its week', async ({ device, page, server }) => {
  const piece = (await fetchVoicesWeek(server, LAST_WEEK)).pieces.at(-1)!
  const card = page.getByRole('button', { name: piece.title })
  await device.launch('/voices')
  await page.getByRole('button', { name: 'Previous week' }).click()
  await expect(card).toBeVisible()

  const consolePage = await page.context().newPage()
  await openConsole(consolePage, server, `/voices?week=${LAST_WEEK}`)
  const article = consolePage.getByRole('article').filter({ hasText: piece.title })
  await article.getByRole('button', { name: 'Unpublish' }).click()
  await article.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click()
  await expect(article).toBeHidden()
  await card.click()
  await page.getByRole('button', { name: 'Go to Voices' }).click()

  await expect(page.getByText('28 Dec to 3 Jan')).toBeVisible()
  await expect(card).toBeHidden()
})
