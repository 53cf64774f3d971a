import { expect, type Locator } from '@playwright/test'

import { captureScreen } from './captureScreen'
import type { Device } from './Device'

export async function captureWhenVisible(
  device: Device,
  locator: Locator,
  name: string,
): Promise<void> {
  await expect(locator.filter({ visible: true }).first()).toBeVisible()
  await captureScreen(device, name)
}
