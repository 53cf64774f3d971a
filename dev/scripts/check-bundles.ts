// Exports the phone bundles, and fails if they hold code from dev/ or exceed the size budget.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { exitWithError } from './environment'
import { spawnExpo, waitForSuccess } from './processes'
import { EMBEDDED_FONTS } from '../../app/app.config'

const MAX_EXPORT_BYTES = 8_300_000
const DEV_SOURCE_PATTERN = /^(\.\.)?\/?(dev|e2e|app\/test)\//
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64')

type PlatformExport = { bundle: string; assets: { path: string }[] }

function readJson<Value>(directory: string, fileName: string): Value {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))
}

function checkExport(directory: string, platform: string, files: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(directory, `${files.bundle}.map`)
  if (!sources.includes('/app/index.ts')) {
    throw new Error(`the ${platform} source map does not use repository-relative paths`)
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source))
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle holds ${devSources.join(', ')}`)
  }

  const fileNames = new Set([files.bundle, ...files.assets.map((asset) => asset.path)])
  const filePaths = [
    ...[...fileNames].map((fileName) => path.join(directory, fileName)),
    ...EMBEDDED_FONTS.map((font) => require.resolve(font)),
  ]
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0)
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of code, assets and embedded fonts`)
  if (CAN_COMPILE_BYTECODE && byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`the ${platform} export exceeds ${MAX_EXPORT_BYTES} bytes`)
  }
}

async function checkBundles(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'first-chai-export-'))
  const exportArguments = ['export', '--source-maps', '--output-dir', directory]
  if (!CAN_COMPILE_BYTECODE) exportArguments.push('--no-bytecode')
  try {
    await waitForSuccess(
      spawnExpo('app', exportArguments, { EXPO_PUBLIC_API_URL: 'https://firstchai.example.com' }),
    )
    const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>(
      directory,
      'metadata.json',
    )
    for (const [platform, files] of Object.entries(fileMetadata)) {
      checkExport(directory, platform, files)
    }
  } finally {
    rmSync(directory, { recursive: true, force: true })
  }
}

checkBundles().catch((error: Error) => exitWithError(error.message))
