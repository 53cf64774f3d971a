import path from 'node:path'

import type { Page } from '@playwright/test'

import type { Device } from './Device'

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots')

const SETTLE_DELAY_MS = 500

const LARGE_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } }

// The last variant is the default, in which the test continues.
const VARIANTS = [
  { name: '320-dark', ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '390-large-text', ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: '390-dark', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-light', ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
] as const

/** A browser has no system text size, so this zooms the elements that a phone would enlarge. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  const css = `
    :focus { outline: none; }
    [dir="auto"]:not([style*="ionicons"], input) { zoom: ${fontScale}; }
    [dir="auto"][data-testid="scale-capped-text"] { zoom: ${Math.min(fontScale, 1.2)}; }`
  await page.evaluate((rules) => {
    const styleSheet = new CSSStyleSheet()
    styleSheet.replaceSync(rules)
    document.adoptedStyleSheets = [styleSheet]
  }, css)
}

/** Writes the current screen to screenshots/<name>.<variant>.png for every variant. */
export async function captureScreen(device: Device, name: string): Promise<void> {
  const { page } = device
  const session = await page.context().newCDPSession(page)
  const sheets = await page.getByRole('dialog').elementHandles()
  for (const variant of VARIANTS) {
    await device.setOptions({ fontScale: variant.fontScale })
    await scaleText(page, variant.fontScale)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets })
    // A sheet reads the top inset only when the viewport's height changes.
    if (sheets.length > 0) await page.waitForTimeout(SETTLE_DELAY_MS)
    await page.setViewportSize(variant.size)
    await page.emulateMedia({ colorScheme: variant.colorScheme })
    // A phone reports a new font scale as a change of dimensions.
    await page.evaluate(() => window.visualViewport?.dispatchEvent(new Event('resize')))
    await page.waitForTimeout(SETTLE_DELAY_MS)
    // A sheet that was closing is detached by now, which rejects.
    await Promise.allSettled(sheets.map((sheet) => sheet.waitForElementState('stable')))
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant.name}.png`) })
  }
}
