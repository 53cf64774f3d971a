import { captureScreen } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import { test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import { createLongText } from '../support/longText'
import { waitForStoredQueries } from '../support/queryStorage'
import { playPastQuizzes } from '../support/quizzes'

test('archive', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [3, 5, 6, 7])
  await device.launch('/archive')
  await captureWhenVisible(device, page.getByText('Fri 1 Jan'), 'archive/month')
  await page.getByRole('button', { name: 'Previous month' }).click()
  await captureWhenVisible(device, page.getByText('No briefs in'), 'archive/empty')
  await waitForStoredQueries(page, 'editionRevision', 7)
  await device.setAirplaneMode(true)
  await device.launch('/archive')
  await captureWhenVisible(device, page.getByText('kept on your phone'), 'archive/offline')
})

test('archive while loading and after a failure', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/editions', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/**`)
  await device.launch('/archive')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'archive/loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Try again'), 'archive/error')
})

test('archive with a maximum-length headline', async ({ device, page, server }) => {
  const summaries = await server.sendRequest('GET', '/editions')
  summaries[0].headline = createLongText(120)
  await page.route(/\/editions\?month=/, (route) => route.fulfill({ json: summaries }))
  await device.launch('/archive')
  await page
    .getByRole('button', { name: summaries[0].headline })
    .evaluate((element) => element.scrollIntoView())
  await captureScreen(device, 'archive/maximum-length')
})

test('search', async ({ device, page }) => {
  const field = page.getByRole('searchbox')
  await device.launch('/archive')
  await field.click()
  await captureWhenVisible(device, page.getByText('Look up any story'), 'search/idle')
  await field.fill('bank')
  await captureWhenVisible(device, page.getByText('newest first'), 'search/results')
  await field.fill('zeppelin')
  await captureWhenVisible(device, page.getByText('No stories found'), 'search/no-results')
  await device.setAirplaneMode(true)
  await field.fill('rupee')
  await captureWhenVisible(device, page.getByText('needs a connection'), 'search/offline')
})

test('search while loading and after a failure', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/stories', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/**`)
  await device.launch('/archive')
  await page.getByRole('searchbox').fill('bank')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'search/loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Try again'), 'search/error')
})

test('search after the next page fails', async ({ device, page, server }) => {
  const { items, nextCursor } = await server.sendRequest('GET', '/stories?query=c')
  const firstPage = { items: items.slice(0, 2), nextCursor }
  await page.route(/\/stories\?query=c$/, (route) => route.fulfill({ json: firstPage }))
  await server.addFault({ pathPrefix: '/stories', statusCode: 503 })
  await device.launch('/archive')
  await page.getByRole('searchbox').fill('c')
  await captureWhenVisible(device, page.getByText('load more stories'), 'search/next-page-error')
})
