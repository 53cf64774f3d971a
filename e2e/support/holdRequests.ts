import type { Page } from '@playwright/test'

/**
 * Keeps requests that match `urlPattern` pending, from the next launch until the returned function
 * is called. The client's timeout is disabled, so a loading state lasts on a slow machine too.
 */
export async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let releaseRequests = (): void => {}
  const releasePromise = new Promise<void>((resolve) => (releaseRequests = resolve))
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })
  })
  await page.route(urlPattern, async (route) => {
    await releasePromise
    await route.continue()
  })
  return releaseRequests
}
