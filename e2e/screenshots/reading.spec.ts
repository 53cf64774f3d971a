import type { Edition } from '../../app/src/api/types'
import { captureScreen } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import { TODAY } from '../support/DevServer'
import { fetchEdition, getStory, getStoryRoute, overrideEdition } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import { launchAtCard } from '../support/launchAtCard'
import { createLongText } from '../support/longText'
import { tapNotification } from '../support/push'

const CORRECTION = {
  id: '1',
  storyId: null,
  note: 'We first said the typo cost ₹37 crore. It cost ₹73 crore.',
  createdAt: '2027-01-08T03:12:00Z',
}

function applyMaximumLengths(edition: Edition): void {
  Object.assign(getStory(edition, 0), {
    headline: createLongText(120),
    summary: createLongText(600),
    takeaway: createLongText(140),
    sourceName: 'The Coromandel Business and Technology Chronicle',
    corrections: [{ ...CORRECTION, note: createLongText(400) }],
  })
  edition.sharpestStoryId = getStory(edition, 0).id
}

/** A six-digit close, a flat and older close, missing figures, a review and a correction. */
function applyUnusualMarkets(edition: Edition): void {
  const [sensex, , spx, ndx] = edition.marketCloses
  edition.marketCloses = [
    { ...sensex!, close: 102412.6 },
    spx!,
    { ...ndx!, changePct: 0, tradingDate: '2027-01-06' },
  ]
  edition.movers = [
    { ...edition.movers[0]!, companyName: createLongText(32), reason: createLongText(200) },
  ]
  edition.marketCorrections = [{ ...CORRECTION, note: 'We first gave Wednesday’s Sensex close.' }]
  edition.sections[2]!.reviewedAt = CORRECTION.createdAt
}

test('today', async ({ device, page }) => {
  await device.launch()
  await captureWhenVisible(device, page.getByRole('article'), 'today/list')
  await page.getByText('You’re caught up').scrollIntoViewIfNeeded()
  await page.getByRole('radio', { name: 'Stock Market' }).click()
  await captureScreen(device, 'today/markets')
})

test('today while loading and after a failure', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/editions', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/editions/*`)
  await device.launch()
  await captureWhenVisible(device, page.getByRole('progressbar'), 'today/loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Try again'), 'today/error')
})

test('today before the first edition', async ({ device, page, server }) => {
  await server.setClock('2026-06-01T06:00:00+05:30')
  await device.launch()
  await captureWhenVisible(device, page.getByText('Check again'), 'today/empty')
})

test('today without its edition', async ({ device, page, server }) => {
  await overrideEdition(page, server, await fetchEdition(server, '2027-01-07'))
  await server.setClock('2027-01-08T06:30:00+05:30')
  await device.launch()
  await captureWhenVisible(device, page.getByText('arrives by 07:00'), 'today/due')
  await server.setClock('2027-01-08T07:20:00+05:30')
  await device.launch()
  await captureWhenVisible(device, page.getByText('running late'), 'today/late')
  await page.unrouteAll()
  await device.setAirplaneMode(true)
  await captureWhenVisible(device, page.getByText('You’re offline'), 'today/offline')
  await device.setAirplaneMode(false)
  await captureWhenVisible(device, page.getByText('A new brief is ready'), 'today/new-edition')
  await page.getByRole('button', { name: 'Switch to swipe cards' }).click()
  await captureScreen(device, 'swipe/new-edition')
})

test('today scrolled when a new edition arrives', async ({ device, page, server }) => {
  await overrideEdition(page, server, await fetchEdition(server, '2027-01-07'))
  await device.launch()
  await page.getByRole('article').nth(2).scrollIntoViewIfNeeded()
  await page.unrouteAll()
  await device.setAirplaneMode(true)
  await device.setAirplaneMode(false)
  await captureWhenVisible(device, page.getByText('Read now'), 'today/new-edition-scrolled')
})

test('today after a notification about a hidden story', async ({ device, page, server }) => {
  const story = getStory(await fetchEdition(server, TODAY), 0)
  await device.writeStore('preferences', { hiddenSections: [story.sectionId] })
  await device.launch()
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible()
  await tapNotification(page, { type: 'morning', editionId: TODAY, storyId: story.id })
  await captureWhenVisible(device, page.getByText('which you’ve hidden'), 'today/hidden-story')
})

test('swipe reader', async ({ device, page }) => {
  await launchAtCard(device, '')
  await captureWhenVisible(device, page.getByText('1 of 12'), 'swipe/story')
  await launchAtCard(device, 'markets')
  await captureWhenVisible(device, page.getByText('Sensex'), 'swipe/markets')
  await launchAtCard(device, 'end')
  await captureWhenVisible(device, page.getByText('All done'), 'swipe/end')
  await page.getByRole('button', { name: 'Switch to list' }).click()
  await captureScreen(device, 'today/caught-up')
})

test('maximum lengths and unusual markets', async ({ device, page, server }) => {
  const edition = await fetchEdition(server, TODAY)
  applyMaximumLengths(edition)
  applyUnusualMarkets(edition)
  await overrideEdition(page, server, edition)
  await device.launch()
  await captureWhenVisible(device, page.getByRole('article'), 'today/maximum-length')
  await page.getByRole('button', { name: 'Switch to swipe cards' }).click()
  await captureScreen(device, 'swipe/maximum-length')
  await device.launch(getStoryRoute(getStory(edition, 0)))
  await captureWhenVisible(device, page.getByText('Read the original'), 'story/maximum-length')
  await launchAtCard(device, 'markets')
  await page.getByRole('button', { name: 'Switch to list' }).click()
  await captureScreen(device, 'today/unusual-markets')
})

test('story detail', async ({ device, page, server }) => {
  const edition = await fetchEdition(server, TODAY)
  const story = Object.assign(getStory(edition, 8), {
    corrections: [CORRECTION],
    otherSources: [{ name: 'Deccan Ledger', url: 'https://example.com/ledger' }],
  })
  await overrideEdition(page, server, edition)
  await device.launch(getStoryRoute(story))
  await captureWhenVisible(device, page.getByText('Read the original'), 'story/detail')
  await page.getByText('Read the original').evaluate((element) => element.scrollIntoView())
  await captureScreen(device, 'story/sources')
})

test('story while loading and after a failure', async ({ device, page, server }) => {
  const releaseRequests = await holdRequests(page, `${server.url}/editions/*`)
  await device.launch('/editions/2026-06-01/stories/unknown')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'story/loading')
  releaseRequests()
  await captureWhenVisible(device, page.getByText('Story not found'), 'story/not-found')
  await device.setAirplaneMode(true)
  await device.launch('/editions/2026-06-01/stories/unknown')
  await captureWhenVisible(device, page.getByText('Try again'), 'story/offline')
})

test('past edition', async ({ device, page }) => {
  await device.launch('/editions/2027-01-06')
  await captureWhenVisible(device, page.getByRole('article'), 'edition/list')
  await page.getByRole('button', { name: 'Switch to swipe cards' }).click()
  await captureScreen(device, 'edition/swipe')
})

test('saved stories', async ({ device, page, server }) => {
  await device.launch('/saved')
  await captureWhenVisible(device, page.getByText('Nothing saved yet'), 'saved/empty')
  const dates = [TODAY, '2027-01-07', '2027-01-05', '2027-01-02']
  const editions = await Promise.all(dates.map((date) => fetchEdition(server, date)))
  const entries = editions.map((edition, index) => ({
    story: getStory(edition, -2 * index),
    pageUrl: edition.pageUrl,
  }))
  await device.writeStore('savedStories', { entries })
  await device.launch('/saved')
  await captureWhenVisible(device, page.getByText('Fri 8 Jan'), 'saved/list')
  await device.setAirplaneMode(true)
  await device.launch('/saved')
  await captureWhenVisible(device, page.getByText('Couldn’t check'), 'saved/offline')
})
