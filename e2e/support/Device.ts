import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { DevServer } from './DevServer'
import type { PreviewOptions } from '../../dev/preview/options'

const OPTIONS_STORAGE_KEY = 'test.previewOptions'

/** One phone: a browser context with its own storage and device id. */
export class Device {
  private readonly id = randomUUID()
  private nickname = ''
  private options: PreviewOptions = {}
  private syncedServerTime: string | null = null

  private constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {}

  /** A fresh install, which has not been through onboarding. */
  static async install(page: Page, server: DevServer): Promise<Device> {
    await page.addInitScript((storageKey) => {
      window.previewOptions = JSON.parse(localStorage.getItem(storageKey) ?? '{}')
    }, OPTIONS_STORAGE_KEY)
    // When PREVIEW_URL is a running Metro, its reload messages would restart the app mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {})
    // Storage belongs to an origin, so an empty page is opened there before the app.
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
    await page.goto(`${process.env.PREVIEW_URL}/blank`)
    const device = new Device(page, server)
    await device.setOptions({ apiBaseUrl: server.url, isWifi: false })
    return device
  }

  async skipOnboarding(nickname: string): Promise<void> {
    this.nickname = nickname
    await this.writeStorage('firstchai.deviceId', this.id)
    await this.writeStore('account', { isOnboarded: true, nickname })
  }

  /** Sets fields of a persisted store for the next launch. */
  async writeStore(name: string, state: object): Promise<void> {
    await this.writeStorage(`firstchai.${name}`, JSON.stringify({ version: 1, state }))
  }

  /** A cold start at `route`. */
  async launch(route = '/'): Promise<void> {
    await this.syncClock()
    await this.page.goto(process.env.PREVIEW_URL + route)
  }

  /** The server's clock is frozen, so copying the same time again would move this one backwards. */
  async syncClock(): Promise<void> {
    if (this.syncedServerTime === this.server.now) return
    this.syncedServerTime = this.server.now
    await this.setOptions({ clockOffsetMs: Date.parse(this.server.now) - Date.now() })
  }

  /** Applies to the running app and to later launches. */
  async setOptions(changes: PreviewOptions): Promise<void> {
    this.options = { ...this.options, ...changes }
    await this.writeStorage(OPTIONS_STORAGE_KEY, JSON.stringify(this.options))
    await this.page.evaluate((options) => (window.previewOptions = options), this.options)
  }

  /** Blocks the API. The app's own files still load, as they do on a phone. */
  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    const apiPattern = `${this.server.url}/**`
    if (isAirplaneMode) await this.page.route(apiPattern, (route) => route.abort())
    else await this.page.unroute(apiPattern)
    await this.setOptions({ isAirplaneMode })
    await this.page.evaluate(
      (eventName) => window.dispatchEvent(new Event(eventName)),
      isAirplaneMode ? 'offline' : 'online',
    )
  }

  /** Calls the API as the user that skipOnboarding set up. */
  sendRequest(method: string, route: string, body?: unknown) {
    const header = `${this.id}; nickname=${encodeURIComponent(this.nickname)}`
    return this.server.sendRequest(method, route, { body, headers: { 'X-Device-Id': header } })
  }

  /** Runs `action` and returns the text that it handed to the share sheet. */
  async captureSharedText(action: () => Promise<void>): Promise<string> {
    const textPromise = this.page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss()
      return dialog.message()
    })
    await action()
    return textPromise
  }

  private async writeStorage(key: string, value: string): Promise<void> {
    await this.page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), {
      key,
      value,
    })
  }
}
