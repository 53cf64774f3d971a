import { captureWhenVisible } from '../support/captureWhenVisible'
import { TODAY } from '../support/DevServer'
import { test } from '../support/fixtures'

test('unknown link', async ({ device, page }) => {
  await device.launch('/unknown/link')
  await captureWhenVisible(device, page.getByText('Nothing at this link'), 'shell/not-found')
})

test('render error', async ({ device, page }) => {
  await page.route('**/editions/latest', (route) => route.fulfill({ json: { id: TODAY } }))
  await device.launch()
  await captureWhenVisible(device, page.getByText('saved stories are safe'), 'shell/crash')
})
