import path from 'node:path'

import type { Page } from '@playwright/test'

import { SCREENSHOT_DIRECTORY } from '../support/captureScreen'
import { type DevServer, TODAY } from '../support/DevServer'
import {
  DEV_LOGIN,
  openConsole,
  submitCorrection,
  submitSignInForm,
} from '../support/editorConsole'
import { expect, test } from '../support/fixtures'

// These tests change an older edition, so that the app's screenshots of today are unaffected.
const PAST_DATE = '2027-01-05'
const PAST_EDITION_ROUTE = `/editions/${PAST_DATE}`
const STORY_ROUTE = `${PAST_EDITION_ROUTE}/stories/${PAST_DATE}-01`
const NOTE = 'We first said foreign investors bought ₹3,240 crore. The figure is ₹2,340 crore.'
const MAX_SIGN_IN_FAILURES = 10

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]

async function capturePage(page: Page, name: string, { fullPage = true } = {}): Promise<void> {
  await page.waitForLoadState()
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width)
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      const fileName = `${name}.${viewport.width}-${colorScheme}.png`
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, fileName),
        fullPage,
        scale: 'css',
      })
    }
  }
}

async function findResetLink(server: DevServer): Promise<string | undefined> {
  const outbox: { smtp: { body: string }[] } = await server.sendRequest('GET', '/dev/outbox')
  return outbox.smtp.at(-1)?.body.match(/\S+\/reset-password\/\S+/)?.[0]
}

for (const [name, route] of Object.entries({
  'public/brief': `/brief/${TODAY}`,
  'public/invite': '/join/K7MQ4X',
  'public/not-found': '/brief/2020-01-01',
  'console/expired-reset-link': '/console/reset-password/expired',
})) {
  test(name, async ({ page, server }) => {
    await page.goto(server.url + route)
    await capturePage(page, name)
  })
}

for (const [name, route] of Object.entries({
  'console/queue': '/',
  'console/review': `/editions/${TODAY}`,
  'console/reviewed': PAST_EDITION_ROUTE,
  'console/status': `/editions/${TODAY}/status`,
  'console/not-built': '/editions/2020-01-01/status',
  'console/upload': `/editions/${TODAY}/upload`,
  'console/voices': '/voices',
  'console/voices-empty': '/voices?week=2020-01-06',
  'console/transcript': '/voices/transcript',
  'console/account': '/account',
  'console/not-found': '/editions/2020-01-01',
})) {
  test(name, async ({ page, server }) => {
    await openConsole(page, server, route)
    await capturePage(page, name)
  })
}

test('password reset', async ({ page, server }) => {
  await page.goto(`${server.url}/console`)
  await page.getByRole('link', { name: 'Forgot your password?' }).click()
  await page.getByLabel('Email').fill(DEV_LOGIN.email)
  await capturePage(page, 'console/forgot-password')
  await page.getByRole('button', { name: 'Send the link' }).click()
  await expect(page.getByRole('heading')).toHaveText('Check your mail')
  await capturePage(page, 'console/reset-link-sent')

  await expect.poll(() => findResetLink(server)).toBeDefined()
  await page.goto((await findResetLink(server))!)
  await capturePage(page, 'console/reset-password')
})

test('refused and throttled sign-in', async ({ page, server }) => {
  // Before every other test's clock, so that the failures have expired when they sign in.
  await server.setClock('2020-01-01T07:00:00+05:30')
  await page.goto(`${server.url}/console`)
  await capturePage(page, 'console/sign-in')
  await submitSignInForm(page, 'wrong password')
  await expect(page.getByRole('alert')).toBeVisible()
  await capturePage(page, 'console/sign-in-refused')

  for (let failureCount = 1; failureCount <= MAX_SIGN_IN_FAILURES; failureCount++) {
    await submitSignInForm(page, 'wrong password')
    await expect(page.getByLabel('Password')).toBeEmpty()
  }
  await expect(page.getByRole('alert')).toContainText('Too many')
  await capturePage(page, 'console/sign-in-throttled')
})

test('before the first edition', async ({ page, server }) => {
  await server.setClock('2026-12-01T05:00:00+05:30')
  await page.goto(server.url)
  await capturePage(page, 'public/welcome')
  await openConsole(page, server)
  await capturePage(page, 'console/queue-empty')
})

test('story correction, and a second save from a stale page', async ({ context, page, server }) => {
  await openConsole(page, server, STORY_ROUTE)
  const stalePage = await context.newPage()
  await stalePage.goto(page.url())

  await page.getByLabel('Takeaway').fill('Cheaper deposits give banks room to protect margins.')
  await page.getByLabel('Note to readers').fill(`${NOTE} `.repeat(6))
  await capturePage(page, 'console/correction-too-long')
  await submitCorrection(page, NOTE)
  await page.getByText('Earlier version').first().click()
  await capturePage(page, 'console/correction-published', { fullPage: false })

  await submitCorrection(stalePage, NOTE)
  await expect(stalePage.getByRole('alert')).toBeVisible()
  await capturePage(stalePage, 'console/correction-stale')
})

test('correction after the sign-in ended', async ({ context, page, server }) => {
  await openConsole(page, server, STORY_ROUTE)
  await context.clearCookies()
  await submitCorrection(page, NOTE)
  await expect(page.getByText('Copy what you typed')).toBeVisible()
  await capturePage(page, 'console/signed-out')
})

test('correction from a page of an earlier sign-in', async ({ context, page, server }) => {
  await openConsole(page, server, STORY_ROUTE)
  await context.clearCookies()
  await openConsole(await context.newPage(), server)
  await submitCorrection(page, NOTE)
  await expect(page.getByText('That page has expired')).toBeVisible()
  await capturePage(page, 'console/expired-page')
})

test('refused close', async ({ page, server }) => {
  await openConsole(page, server, `${PAST_EDITION_ROUTE}/closes/NIFTY50`)
  await page.getByLabel('Change, %').fill('182.40')
  await submitCorrection(page, NOTE)
  await expect(page.getByRole('alert')).toBeVisible()
  await capturePage(page, 'console/close-refused')
})

test('mover correction', async ({ page, server }) => {
  await openConsole(page, server, PAST_EDITION_ROUTE)
  await page
    .getByRole('region', { name: 'Movers' })
    .getByRole('link', { name: /^Correct / })
    .first()
    .click()
  await expect(page.getByLabel('Reason')).toBeVisible()
  await capturePage(page, 'console/mover')
})

test('unpublish confirmation', async ({ page, server }) => {
  await openConsole(page, server, '/voices')
  await page.getByRole('button', { name: 'Unpublish' }).first().click()
  await capturePage(page, 'console/unpublish', { fullPage: false })
})

test('review before it is saved', async ({ page, server }) => {
  await openConsole(page, server, `/editions/${TODAY}`)
  await page.getByLabel('Stock Market reviewed').check()
  await capturePage(page, 'console/review-ticked', { fullPage: false })
})
