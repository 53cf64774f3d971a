import type { Page } from '@playwright/test'

import type { DevServer } from './DevServer'

export const DEV_LOGIN = { email: 'editor@example.com', password: 'first-chai-dev-login' }

export async function submitSignInForm(page: Page, password = DEV_LOGIN.password): Promise<void> {
  await page.getByLabel('Email').fill(DEV_LOGIN.email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

/** Follows a link into the console, and signs in on the way. */
export async function openConsole(page: Page, server: DevServer, route = '/'): Promise<void> {
  const url = `${server.url}/console${route}`
  await page.goto(url)
  await submitSignInForm(page)
  await page.waitForURL(url)
}

export async function submitCorrection(page: Page, note: string): Promise<void> {
  await page.getByLabel('Note to readers').fill(note)
  await page.getByRole('button', { name: 'Publish correction' }).click()
}
