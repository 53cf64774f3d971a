import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/fixtures'
import { continueToStep, submitRecoveryCode } from '../support/onboarding'

test('onboarding steps', async ({ freshDevice: device, page }) => {
  await device.launch()
  const field = page.getByRole('textbox', { name: 'Nickname' })
  await expect(field).toBeVisible()
  await captureScreen(device, 'onboarding/nickname')

  await field.fill('Thiruvananthapuram-1')
  await field.press('Enter')
  await expect(page.getByText('Use only letters')).toBeVisible()
  await captureScreen(device, 'onboarding/nickname-error')

  await field.fill('early_bird')
  await continueToStep(page, 2)
  await page.getByRole('checkbox', { name: 'Stock Market' }).click()
  await captureScreen(device, 'onboarding/sections')

  await continueToStep(page, 3)
  await captureScreen(device, 'onboarding/reminder')
})

test('recovery during onboarding', async ({ freshDevice: device, page }) => {
  await device.launch()
  await page.getByRole('button', { name: 'I have a recovery code' }).click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(device, 'onboarding/recovery')

  await submitRecoveryCode(page, 'WMWM-WMWM-WMWM-WMWM')
  await expect(page.getByText('That recovery code doesn’t match')).toBeVisible()
  await captureScreen(device, 'onboarding/recovery-error')
})

test('recovery code', async ({ device, page }) => {
  await device.launch('/profile')
  await page.getByRole('button', { name: 'Recovery code' }).click()
  await expect(page.getByRole('dialog')).toBeVisible()
  await captureScreen(device, 'account/recovery-code-offer')

  await page.getByRole('button', { name: 'Get my code' }).click()
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible()
  await captureScreen(device, 'account/recovery-code')

  await page.getByRole('button', { name: 'I’ve saved it' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await device.setAirplaneMode(true)
  await page.getByRole('button', { name: 'Recovery code' }).click()
  await page.getByRole('button', { name: 'Get a new code' }).click()
  await expect(page.getByRole('dialog').getByText('We can’t reach First Chai')).toBeVisible()
  await captureScreen(device, 'account/recovery-code-offline')
})

test('refused nickname', async ({ freshDevice: device, page }) => {
  await device.skipOnboarding('Thiruvananthapuram-1')
  await device.launch('/profile')
  await expect(page.getByRole('dialog', { name: 'Choose another nickname' })).toBeVisible()
  await captureScreen(device, 'account/nickname-refused')
})

test('revoked device', async ({ device, page }) => {
  await device.writeStore('account', { isRevoked: true })
  await device.launch()
  await expect(page.getByRole('button', { name: 'Start afresh' })).toBeVisible()
  await captureScreen(device, 'account/revoked')
})
