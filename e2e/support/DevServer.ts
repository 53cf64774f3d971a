import type { ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, openSync } from 'node:fs'
import { type AddressInfo, createServer } from 'node:net'
import path from 'node:path'

import { spawnDevServer, waitForServer } from '../../dev/scripts/processes'

export const TODAY = '2027-01-08'
export const NOW = '2027-01-08T07:12:00+05:30'

const LOG_DIRECTORY = path.resolve(__dirname, '../.output/logs')

type RequestOptions = { body?: unknown; headers?: Record<string, string> }

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** The real server on its own temporary database, seeded as of NOW. */
export class DevServer {
  now = NOW

  constructor(
    readonly url: string,
    private readonly child?: ChildProcess,
  ) {}

  /** Starts a server, unless SERVER_URL names one that is running. */
  static async start(): Promise<DevServer> {
    if (process.env.SERVER_URL) return new DevServer(process.env.SERVER_URL)
    const port = await findFreePort()
    const url = `http://127.0.0.1:${port}`
    mkdirSync(LOG_DIRECTORY, { recursive: true })
    const logPath = path.join(LOG_DIRECTORY, `server-${port}.log`)
    const child = spawnDevServer(
      ['--temporary-database', '--no-scheduler', '--audio-days', '2', '--now', NOW],
      { PORT: String(port), PUBLIC_BASE_URL: url },
      openSync(logPath, 'w'),
    )
    const isReady = await waitForServer(child, `${url}/dev/ready`)
    if (!isReady) throw new Error(`The dev server exited; see ${logPath}`)
    return new DevServer(url, child)
  }

  async stop(): Promise<void> {
    if (this.child?.kill()) await once(this.child, 'exit')
  }

  /** Returns the JSON body, and throws on an error status. */
  async sendRequest(method: string, route: string, { body, headers }: RequestOptions = {}) {
    const response = await fetch(this.url + route, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: body === undefined ? undefined : JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`)
    return text ? JSON.parse(text) : null
  }

  /** Freezes the server's clock. A device follows it from its next launch or syncClock. */
  async setClock(now: string): Promise<void> {
    this.now = now
    await this.sendRequest('PUT', '/dev/clock', { body: { now } })
  }

  async addFault(fault: { pathPrefix: string; delayMs?: number; statusCode?: number }) {
    await this.sendRequest('PUT', '/dev/faults', { body: fault })
  }

  async clearFaults(): Promise<void> {
    await this.sendRequest('DELETE', '/dev/faults')
  }
}
