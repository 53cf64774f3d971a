import type { Device } from './Device'
import { TODAY } from './DevServer'

/** A cold start in the swipe reader, at one card of today's edition. */
export async function launchAtCard(device: Device, cardId: string): Promise<void> {
  await device.writeStore('preferences', { readerMode: 'swipe' })
  await device.writeStore('readingPositions', { positions: [{ editionId: TODAY, cardId }] })
  await device.launch()
}
