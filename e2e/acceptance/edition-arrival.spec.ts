import type { Device } from '../support/Device'
import { type DevServer, NOW, TODAY } from '../support/DevServer'
import { fetchEdition, getStory } from '../support/editions'
import { expect, test } from '../support/fixtures'

const DATE_WITHOUT_EDITION = '2027-06-01'
const PREVIOUS_NIGHT = '2027-01-07T23:00:00+05:30'

async function reconnectAfterPublication(device: Device, server: DevServer): Promise<void> {
  await device.setAirplaneMode(true)
  await server.setClock(NOW)
  await device.syncClock()
  await device.setAirplaneMode(false)
}

test('before 07:00, a missing edition is expected', async ({ device, page, server }) => {
  await server.setClock(`${DATE_WITHOUT_EDITION}T06:30:00+05:30`)

  await device.launch()

  await expect(page.getByText('Today’s brief arrives by 07:00')).toBeVisible()
})

test('after 07:00, a missing edition is late', async ({ device, page, server }) => {
  await server.setClock(`${DATE_WITHOUT_EDITION}T07:05:00+05:30`)

  await device.launch()

  await expect(page.getByText('Today’s brief is running late')).toBeVisible()
})

test('a new edition is offered without replacing the current card', async ({
  device,
  page,
  server,
}) => {
  const oldStory = getStory(await fetchEdition(server, '2027-01-07'), 1)
  const newStory = getStory(await fetchEdition(server, TODAY), 0)
  await server.setClock(PREVIOUS_NIGHT)
  await device.writeStore('preferences', { readerMode: 'swipe' })
  await device.launch()
  await page.getByRole('button', { name: 'Next card' }).click()

  await reconnectAfterPublication(device, server)

  await expect(page.getByText('A new brief is ready')).toBeVisible()
  await expect(page.getByRole('article')).toContainText(oldStory.headline)
  await page.getByRole('button', { name: 'Read now' }).click()
  await expect(page.getByRole('article')).toContainText(newStory.headline)
})

test('the offer of a new edition shows on a scrolled list', async ({ device, page, server }) => {
  await server.setClock(PREVIOUS_NIGHT)
  await device.launch()
  await page.getByRole('heading', { name: 'Movers' }).scrollIntoViewIfNeeded()

  await reconnectAfterPublication(device, server)

  await expect(page.getByText('A new brief is ready').last()).toBeInViewport()
  await expect(page.getByRole('heading', { name: 'Movers' })).toBeInViewport()
})
