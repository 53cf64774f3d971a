import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/fixtures'
import { getDownloadToggle } from '../support/player'

test('downloads', async ({ device, page, server }) => {
  await device.launch('/editions/2027-01-07')
  await getDownloadToggle(page).click()
  await expect(getDownloadToggle(page)).toBeChecked()

  await server.addFault({ pathPrefix: '/audio', statusCode: 503 })
  await device.setOptions({ isWifi: true })
  await device.launch('/settings/downloads')
  const failedRow = page.getByRole('button', { name: 'Download failed' })
  await expect(failedRow).toBeVisible()
  await captureScreen(device, 'downloads/failed')

  await server.clearFaults()
  await failedRow.click()
  await expect(page.getByText('2 episodes')).toBeVisible()
  await captureScreen(device, 'downloads/list')

  await page.getByRole('button', { name: 'Delete all downloads' }).click()
  await captureScreen(device, 'downloads/delete-all')

  await page.getByRole('button', { name: 'Delete all', exact: true }).click()
  await captureScreen(device, 'downloads/empty')
})
