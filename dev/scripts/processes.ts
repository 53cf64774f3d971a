import { type ChildProcess, spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { exitWithError, EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './environment'

const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python')
const EXPO_PATH = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo')
const POLL_INTERVAL_MS = 250

type Variables = Record<string, string>

export function spawnDevServer(
  serverArguments: string[],
  variables: Variables,
  output: 'inherit' | number = 'inherit',
): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError("server/.venv is missing. Run the README's command for the server's packages.")
  }
  return spawn(PYTHON_PATH, ['-m', 'firstchai_dev', ...serverArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PYTHONPATH: path.join(REPOSITORY_ROOT, 'dev/server'), ...variables },
    stdio: ['ignore', output, output],
  })
}

export function spawnExpo(
  workspace: 'app' | 'dev',
  expoArguments: string[],
  variables: Variables = {},
): ChildProcess {
  const child = spawn(EXPO_PATH, expoArguments, {
    cwd: path.join(REPOSITORY_ROOT, workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
    // On a terminal, Expo prints a page of key commands that cannot work without stdin.
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  child.stdout.pipe(process.stdout)
  return child
}

export function waitForSuccess(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => {
      if (exitCode === 0) resolve()
      else reject(new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}`))
    })
  })
}

/** Resolves to true once `url` answers with a success status, or to false if `child` exits first. */
export async function waitForServer(child: ChildProcess, url: string): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null)
    if (response?.ok) return true
    // 503 means that it is still starting, and 500 that it never will.
    if (response?.status === 500) child.kill()
    await sleep(POLL_INTERVAL_MS)
  }
  return false
}
