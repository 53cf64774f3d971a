import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'firstchai.refresh'
// A lower bound: the system chooses when the task runs.
const MINIMUM_INTERVAL_MINUTES = 30

/** Call this at module load, because the system can start the app for the task with no UI. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
