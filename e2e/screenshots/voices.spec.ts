import { captureScreen } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import { test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import { createLongText } from '../support/longText'
import { fetchVoicesWeek, LAST_WEEK, overrideVoicesWeek, THIS_WEEK } from '../support/voices'

const MARKDOWN_SAMPLE = `## The red notebook

He had *chosen* the **better tool**, as [Rao's talk](https://example.com/talk) explains.

> An empty ledger is worse than a paper one.

### Two questions

1. Does the step give the user something?
   - A total, or a reminder
2. Would a good assistant ask this now?

---

${createLongText(600)}`

test('voices', async ({ device, page }) => {
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByText('Coming this weekend'), 'voices/week')
  await page.getByRole('button', { name: 'Previous week' }).click()
  await page.getByText('Weekend essay', { exact: true }).first().waitFor()
  await page
    .getByRole('heading', { name: 'Weekend essays' })
    .evaluate((element) => element.scrollIntoView())
  await captureScreen(device, 'voices/essays')
  await page.getByRole('button', { name: 'Next week' }).click()
  await device.setAirplaneMode(true)
  await captureWhenVisible(device, page.getByText('You’re offline'), 'voices/offline')
})

test('voices with pieces missing', async ({ device, page, server }) => {
  const week = await fetchVoicesWeek(server, THIS_WEEK)
  const pieces = week.pieces.slice(1, 3)
  await overrideVoicesWeek(page, server, { ...week, pieces })
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByText('Nothing yet'), 'voices/missing-categories')
  await overrideVoicesWeek(page, server, { ...week, pieces, weekOf: LAST_WEEK, nextWeek: null })
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByText('aren’t out yet'), 'voices/week-pending')
  await overrideVoicesWeek(page, server, { ...week, pieces: [], previousWeek: null })
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByText('Check again'), 'voices/empty')
})

test('voices while loading and after a failure', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/voices', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/**`)
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'voices/loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Try again'), 'voices/error')
})

test('reader', async ({ device, page, server }) => {
  const piece = (await fetchVoicesWeek(server, THIS_WEEK)).pieces[0]!
  await device.launch(`/voices/${piece.id}`)
  await captureWhenVisible(device, page.getByRole('article'), 'voices/reader')
  await page.getByText('Open the original').evaluate((element) => element.scrollIntoView())
  await captureScreen(device, 'voices/reader-end')
})

test('reader without its piece', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/voices', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/**`)
  await device.launch('/voices/unknown')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'voices/reader-loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Try again'), 'voices/reader-error')
  await server.clearFaults()
  await page.getByRole('button', { name: 'Try again' }).click()
  await captureWhenVisible(device, page.getByText('Go to Voices'), 'voices/reader-not-found')
})

test('maximum lengths and every Markdown element', async ({ device, page, server }) => {
  const week = await fetchVoicesWeek(server, THIS_WEEK)
  const { title } = Object.assign(week.pieces[0]!, {
    title: createLongText(100),
    sourcePerson: 'Venkatanarasimha Subramaniam and Lakshmipriya Chattopadhyay',
    sourceOutlet: 'The Coromandel Business and Technology Conversation',
    body: MARKDOWN_SAMPLE,
  })
  await overrideVoicesWeek(page, server, week)
  await device.launch('/voices')
  await captureWhenVisible(device, page.getByText(title), 'voices/maximum-length')
  await page.getByText(title).click()
  await captureWhenVisible(device, page.getByRole('article'), 'voices/reader-maximum-length')
  await page.getByRole('article').evaluate((element) => element.scrollIntoView())
  await captureScreen(device, 'voices/reader-markdown')
})
