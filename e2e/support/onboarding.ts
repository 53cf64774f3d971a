import { expect, type Page } from '@playwright/test'

export async function continueToStep(page: Page, stepNumber: number): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click()
  await expect(page.getByText(`Step ${stepNumber} of 3`)).toBeVisible()
}

/** From the sections step, accepts the defaults. */
export async function finishOnboarding(page: Page): Promise<void> {
  await expect(page.getByText('Step 2 of 3')).toBeVisible()
  await continueToStep(page, 3)
  await page.getByRole('button', { name: 'Continue' }).click()
}

export async function completeOnboarding(page: Page, nickname: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname)
  await continueToStep(page, 2)
  await finishOnboarding(page)
}

export async function submitRecoveryCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code)
  await page.getByRole('button', { name: 'Move to this phone' }).click()
}
