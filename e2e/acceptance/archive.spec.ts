import { fetchEdition, getStory } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { waitForStoredQueries } from '../support/queryStorage'
import { submitScore } from '../support/quizzes'

const TILE_LABEL_PATTERN = /^\w+day, \d+ January\. /

test('a calendar day opens its edition', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, '2027-01-05'), 1)
  await device.launch()

  await page.getByRole('button', { name: 'Archive' }).click()
  await page.getByRole('button', { name: 'Tuesday, 5 January 2027' }).click()

  await expect(page.getByRole('article').getByText(story.headline)).toBeVisible()
})

test('a tile shows the score of a played quiz', async ({ device, page }) => {
  await submitScore(device, 3, 40_000)

  await device.launch('/archive')

  const tile = page.getByRole('button', { name: 'Friday, 8 January. ' })
  await expect(tile).toContainText('Quiz: 3/5')
})

test('offline and never opened, the Archive lists seven editions', async ({ device, page }) => {
  await device.launch()
  await waitForStoredQueries(page, 'editionRevision', 7)
  await device.setAirplaneMode(true)

  await device.launch('/archive')

  await expect(page.getByText('briefs kept on your phone')).toBeVisible()
  await expect(page.getByRole('button', { name: TILE_LABEL_PATTERN })).toHaveCount(7)
})

test('the first letters of a headline find and open a past story', async ({
  device,
  page,
  server,
}) => {
  const story = getStory(await fetchEdition(server, '2027-01-01'), 0)
  await device.launch('/archive')

  await page.getByRole('searchbox').pressSequentially(story.headline.slice(0, 5).toUpperCase())
  await page.getByRole('button', { name: story.headline }).click()

  await expect(page.getByRole('heading', { name: story.headline })).toBeVisible()
})

test('scrolling loads the next page of results', async ({ device, page, server }) => {
  const { nextCursor } = await server.sendRequest('GET', '/stories?query=c')
  const { items } = await server.sendRequest('GET', `/stories?query=c&cursor=${nextCursor}`)
  await device.launch('/archive')
  await page.getByRole('searchbox').fill('c')
  await page.getByText('More than 20 stories').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 1_000)
    await expect(page.getByText(items[0].headline)).toBeVisible({ timeout: 500 })
  }).toPass()
})

test('query syntax is searched as ordinary text', async ({ device, page }) => {
  await device.launch('/archive')

  await page.getByRole('searchbox').fill(`zeppelin & (50% | "x'):* #`)

  await expect(page.getByRole('heading', { name: 'No stories found' })).toBeVisible()
})
