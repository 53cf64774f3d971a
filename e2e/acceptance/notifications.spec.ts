import { randomBytes } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { Story } from '../../app/src/api/types'
import type { NotificationData } from '../../app/src/services/pushGateway'
import { type DevServer, TODAY } from '../support/DevServer'
import { fetchEdition } from '../support/editions'
import { expect, test } from '../support/fixtures'
import { listScheduled, setPushState, tapNotification } from '../support/push'

const REMINDER_INSTANT = `${TODAY}T07:30:00+05:30`

type ApnsNotification = {
  token: string
  payload: { aps: { alert: { body: string } }; body: NotificationData }
}

async function fetchSharpestStory(server: DevServer): Promise<Story> {
  const { sections, sharpestStoryId } = await fetchEdition(server, TODAY)
  return sections.flatMap(({ stories }) => stories).find(({ id }) => id === sharpestStoryId)!
}

/** Sends the pushes that are due at `now`, and returns all that APNs has received for `token`. */
async function sendDuePushes(
  server: DevServer,
  token: string,
  now: string,
): Promise<ApnsNotification[]> {
  await server.setClock(now)
  await server.sendRequest('POST', '/dev/morning-pushes')
  const outbox: { apns: ApnsNotification[] } = await server.sendRequest('GET', '/dev/outbox')
  return outbox.apns.filter((notification) => notification.token === token)
}

async function setReminderTo0730(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Morning reminder' }).click()
  await page.getByRole('radio', { name: '30 minutes past' }).click()
  await page.getByRole('button', { name: 'Remind me at 7:30 am IST' }).click()
}

test('a local reminder at 07:30 names the sharpest headline and opens Today', async ({
  device,
  page,
  server,
}) => {
  const story = await fetchSharpestStory(server)
  const data = { type: 'morning', editionId: TODAY, storyId: story.id } as const
  await device.launch('/settings')
  await setReminderTo0730(page)

  await expect
    .poll(async () => (await listScheduled(page, 'morning'))[0])
    .toEqual({ time: Date.parse(REMINDER_INSTANT), headline: story.headline, data })
  await tapNotification(page, data)
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible()
})

test('a server push at 07:30 names the sharpest headline and opens Today', async ({
  device,
  page,
  server,
}) => {
  const story = await fetchSharpestStory(server)
  const token = randomBytes(32).toString('hex')
  await device.launch('/settings')
  await setReminderTo0730(page)
  await setPushState(page, { token: { token, platform: 'ios' } })
  await expect.poll(() => listScheduled(page, 'morning')).toEqual([])

  expect(await sendDuePushes(server, token, `${TODAY}T07:29:00+05:30`)).toEqual([])
  const notifications = await sendDuePushes(server, token, REMINDER_INSTANT)
  expect(notifications.map(({ payload }) => payload.aps.alert.body)).toEqual([story.headline])
  await tapNotification(page, notifications[0]!.payload.body)
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible()
})

test('Settings lists the channels that the server has configured', async ({ device, page }) => {
  await device.launch('/settings')
  await expect(page.getByRole('link')).toContainText([
    'Apple Podcasts',
    'Spotify',
    'YouTube',
    'WhatsApp',
    'Telegram',
  ])
})
