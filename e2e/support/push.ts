import type { JSHandle, Page } from '@playwright/test'

import type { NotificationData } from '../../app/src/services/pushGateway'
import type { PushFake, PushFakeState, ScheduledNotification } from '../../dev/push-fake'

function getPushFake(page: Page): Promise<JSHandle<PushFake>> {
  return page.evaluateHandle(() => window.previewServices.push as PushFake)
}

/** Changes the running app's fake. The reconnection event makes the app read it again. */
export async function setPushState(page: Page, changes: Partial<PushFakeState>): Promise<void> {
  const fake = await getPushFake(page)
  await fake.evaluate(({ state }, newState) => {
    Object.assign(state, newState)
    window.dispatchEvent(new Event('offline'))
    window.dispatchEvent(new Event('online'))
  }, changes)
}

export async function listScheduled(
  page: Page,
  type: NotificationData['type'],
): Promise<ScheduledNotification[]> {
  return (await getPushFake(page)).evaluate((fake, name) => fake.listScheduled(name), type)
}

export async function tapNotification(page: Page, data: NotificationData): Promise<void> {
  await (await getPushFake(page)).evaluate((fake, payload) => fake.fireTap(payload), data)
}
