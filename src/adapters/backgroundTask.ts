import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { ignoreError } from '@/shared/async';

const TASK_NAME = 'sync';
/** Android's minimum. Both systems also wait for a connection, and may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/**
 * Has the system run `task` while the app is not in use. Call it at module scope: on Android, a
 * background launch loads the bundle and mounts no component.
 */
export function scheduleBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await task();
    return BackgroundTaskResult.Success;
  });
  // After a failure, the queues are still sent in the foreground, and the next launch tries again.
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(ignoreError);
}
