import type { Page } from '@playwright/test'

/** Waits until the app has stored `count` queries whose key starts with `keyPrefix`. */
export async function waitForStoredQueries(
  page: Page,
  keyPrefix: string,
  count: number,
): Promise<void> {
  await page.waitForFunction(
    (expected) =>
      localStorage.getItem('firstchai.queries')?.split(`["${expected.keyPrefix}"`).length ===
      expected.count + 1,
    { keyPrefix, count },
  )
}
