import { existsSync } from 'node:fs'
import path from 'node:path'

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..')

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export function exitWithError(message: string): never {
  console.error(`error: ${message}`)
  process.exit(1)
}

/** Loads .env, if there is one. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  const environmentFilePath = path.join(REPOSITORY_ROOT, '.env')
  if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath)
}
