import { type ChildProcess, spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'

import { exitWithError, EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './environment'

const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python')
const EXPO_PATH = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo')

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
  return spawn(EXPO_PATH, expoArguments, {
    cwd: path.join(REPOSITORY_ROOT, workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

export function waitForSuccess(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => {
      if (exitCode === 0) resolve()
      else reject(new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}`))
    })
  })
}

/** Stops all of the processes when one of them exits or this process is told to stop. */
export function superviseProcesses(children: ChildProcess[]): void {
  let isStopping = false

  function stopAll(exitCode: number): void {
    if (isStopping) return
    isStopping = true
    process.exitCode = exitCode
    children.forEach((child) => child.kill('SIGTERM'))
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0))
  for (const child of children) child.once('exit', (exitCode) => stopAll(exitCode ?? 1))
}
