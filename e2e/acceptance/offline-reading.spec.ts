import { TODAY } from '../support/DevServer'
import { fetchEdition, getStory } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { waitForStoredQueries } from '../support/queryStorage'

const STORED_EDITION_COUNT = 7
const OLDEST_STORED_DATE = '2027-01-02'

test.beforeEach(async ({ device, page }) => {
  await device.launch()
  await waitForStoredQueries(page, 'editionRevision', STORED_EDITION_COUNT)
})

test('an offline cold start shows Today', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, TODAY), 0)
  await device.setAirplaneMode(true)

  await device.launch()

  await expect(page.getByText(story.headline)).toBeVisible()
  await expect(page.getByText('You’re offline. Last updated')).toBeVisible()
})

test('an edition that was never opened is readable offline', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, OLDEST_STORED_DATE), 0)
  await device.setAirplaneMode(true)

  await device.launch(`/editions/${OLDEST_STORED_DATE}`)
  await page.getByText(story.headline).click()

  await expect(page.getByRole('heading', { name: story.headline })).toBeVisible()
})

test('a captive portal does not replace the stored edition', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, TODAY), 0)
  await page.route(`${server.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
  )

  await device.launch()

  await expect(page.getByText('Couldn’t refresh')).toBeVisible()
  await expect(page.getByText(story.headline)).toBeVisible()
})

test('Retry clears the notice of a failed refresh', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/editions', statusCode: 503 })
  await device.launch()
  await expect(page.getByText('Couldn’t refresh')).toBeVisible()
  await server.clearFaults()

  await page.getByRole('button', { name: 'Retry' }).click()

  await expect(page.getByText('Couldn’t refresh')).toBeHidden()
})
