import type { ChildProcess } from 'node:child_process'

const children: ChildProcess[] = []
let isStopping = false

function stopChildren(exitCode: number): void {
  if (isStopping) return
  isStopping = true
  process.exitCode = exitCode
  children.forEach((child) => child.kill())
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0))

/** Every supervised process stops when one of them exits, or when this process is told to stop. */
export function superviseProcess(child: ChildProcess): void {
  children.push(child)
  child.once('exit', (exitCode) => stopChildren(exitCode ?? 1))
  if (isStopping) child.kill()
}
