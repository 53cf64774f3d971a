import { captureScreen } from '../support/captureScreen'
import { captureWhenVisible } from '../support/captureWhenVisible'
import { expect, test } from '../support/fixtures'
import { holdRequests } from '../support/holdRequests'
import { playPastQuizzes } from '../support/quizzes'

test('profile with a streak', async ({ device, page, server }) => {
  await playPastQuizzes(device, server, [2, 3, 4, 5, 6, 7, 8])
  await device.launch('/profile')
  await captureWhenVisible(device, page.getByText('2 of 5'), 'profile/streak')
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
  await server.addFault({ pathPrefix: '/users', statusCode: 503 })
  const releaseRequests = await holdRequests(page, `${server.url}/users/me`)
  await device.launch('/profile')
  await captureWhenVisible(device, page.getByRole('progressbar'), 'profile/loading')
  releaseRequests()
  await captureWhenVisible(
    device,
    page.getByText('We can’t load your streak'),
    'profile/unavailable',
  )
})
