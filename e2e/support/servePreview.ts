import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'

import sirv from 'sirv'

import { spawnExpo, waitForSuccess } from '../../dev/scripts/processes'

const EXPORT_DIRECTORY = path.resolve(__dirname, '../.output/preview')

/** Exports the browser preview and serves it, unless PREVIEW_URL names one that is running. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined
  await waitForSuccess(spawnExpo('dev', ['export', '--output-dir', EXPORT_DIRECTORY]))
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return () => void server.close()
}
