import type { Page } from '@playwright/test'

import type { DevServer } from './DevServer'
import type { Schemas } from '../../app/src/api/types'

type VoicesWeek = Schemas['VoicesWeekResponse']

export const THIS_WEEK = '2027-01-04'
export const LAST_WEEK = '2026-12-28'

export function fetchVoicesWeek(server: DevServer, weekOf: string): Promise<VoicesWeek> {
  return server.sendRequest('GET', `/voices?week=${weekOf}`)
}

/** Serves `week` as the latest one, and each of its pieces, in place of the server's copies. */
export async function overrideVoicesWeek(
  page: Page,
  server: DevServer,
  week: VoicesWeek,
): Promise<void> {
  await page.route(`${server.url}/voices`, (route) => route.fulfill({ json: week }))
  for (const piece of week.pieces) {
    await page.route(`${server.url}/voices/${piece.id}`, (route) => route.fulfill({ json: piece }))
  }
}
