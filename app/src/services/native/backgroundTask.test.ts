import { registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { registerBackgroundTask } from './backgroundTask'

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

function runDefinedTask() {
  const [, executor] = defineTask.mock.lastCall
  return executor()
}

test('registers the task that it defined', () => {
  registerBackgroundTask(async () => {})
  const [taskName] = defineTask.mock.lastCall
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 })
})

test('reports success when the task resolves', async () => {
  registerBackgroundTask(async () => {})
  expect(await runDefinedTask()).toBe(1)
})

test('reports failure when the task rejects', async () => {
  registerBackgroundTask(() => Promise.reject(new Error('Network Error')))
  expect(await runDefinedTask()).toBe(2)
})
