import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'

import { loadEnvironmentFile } from './environment'
import { spawnDevServer, spawnExpo, waitForServer } from './processes'
import { superviseProcess } from './supervisor'

const METRO_PORT = '8081'
const PREVIEW_PORT = '8082'

/** The address at which a phone on the same Wi-Fi reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? [])
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)
  return process.env.LAN_ADDRESS || lanEntry?.address || 'localhost'
}

function getClockOffsetMs(): number {
  const { now } = parseArgs({ options: { now: { type: 'string' } }, strict: false }).values
  if (typeof now !== 'string') return 0
  // As on the server, a time without a zone is IST.
  return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(now) ? now : `${now}+05:30`) - Date.now()
}

async function startDevelopment(): Promise<void> {
  const apiPort = process.env.PORT || '8000'
  const lanAddress = findLanAddress()
  const localApiUrl = `http://127.0.0.1:${apiPort}`
  const phoneApiUrl = `http://${lanAddress}:${apiPort}`

  const serverArguments = ['--host', '0.0.0.0', ...process.argv.slice(2)]
  const server = spawnDevServer(serverArguments, { PUBLIC_BASE_URL: phoneApiUrl })
  superviseProcess(server)
  // A server that cannot start prints one line, which Metro's output would bury.
  if (!(await waitForServer(server, `${localApiUrl}/healthz`))) return

  superviseProcess(
    spawnExpo('app', ['start', '--dev-client', '--port', METRO_PORT], {
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    }),
  )
  superviseProcess(
    spawnExpo('dev', ['start', '--localhost', '--port', PREVIEW_PORT], {
      EXPO_PUBLIC_API_URL: localApiUrl,
      EXPO_PUBLIC_CLOCK_OFFSET_MS: String(getClockOffsetMs()),
    }),
  )
  console.log(`Browser preview   http://localhost:${PREVIEW_PORT}`)
  console.log(`Metro for phones  http://${lanAddress}:${METRO_PORT}\n`)
}

loadEnvironmentFile()
void startDevelopment()
