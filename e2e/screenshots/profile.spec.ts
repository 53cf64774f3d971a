import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/fixtures'
import { playPastQuizzes } from '../support/quizzes'

test('profile with a streak', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [2, 3, 4, 5, 6, 7, 8])
  await device.launch('/profile')
  await expect(page.getByText('2 of 5')).toBeVisible()
  await captureScreen(device, 'profile/streak')
  await page.getByRole('button', { name: '30-day streak' }).click()
  await captureScreen(device, 'profile/badge')
})

test('a new profile with a maximum-length nickname', async ({ freshDevice, page }) => {
  await freshDevice.skipOnboarding('Thiruvananthapuram_W')
  await freshDevice.launch('/profile')
  await expect(page.getByText('No badges yet')).toBeVisible()
  await captureScreen(freshDevice, 'profile/empty')
})

test('profile while loading and without a server', async ({ device, page, server }) => {
  await server.addFault({ pathPrefix: '/users', delayMs: 8_000, statusCode: 503 })
  await device.launch('/profile')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureScreen(device, 'profile/loading')
  await expect(page.getByText('We can’t load your streak')).toBeVisible()
  await captureScreen(device, 'profile/unavailable')
})
