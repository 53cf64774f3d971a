import { test as base, type BrowserContext } from '@playwright/test'

import { Device } from './Device'
import { DevServer, NOW } from './DevServer'

const SERVER_START_TIMEOUT_MS = 600_000

type TestFixtures = {
  /** On the test's `page`, before onboarding. */
  freshDevice: Device
  /** On the test's `page`, onboarded as early_bird. */
  device: Device
  /** Another phone, before onboarding. */
  installOtherDevice: () => Promise<Device>
  serverReset: void
}

export const test = base.extend<TestFixtures, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await DevServer.start()
      await provide(server)
      await server.stop()
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  serverReset: [
    async ({ server }, provide) => {
      await server.clearFaults()
      await server.setClock(NOW)
      await provide()
    },
    { auto: true },
  ],

  freshDevice: async ({ page, server }, provide) => provide(await Device.install(page, server)),

  device: async ({ freshDevice }, provide) => {
    await freshDevice.skipOnboarding('early_bird')
    await provide(freshDevice)
  },

  installOtherDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      return Device.install(await context.newPage(), server)
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

export { expect } from '@playwright/test'
