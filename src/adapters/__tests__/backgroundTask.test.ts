import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { scheduleBackgroundTask } from '../backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success' },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the task that is defined is registered to run every 15 minutes', () => {
  scheduleBackgroundTask(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test('the system gets the result only after the task has finished', async () => {
  const events: unknown[] = [];
  scheduleBackgroundTask(() => new Promise(setImmediate).then(() => void events.push('finished')));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;

  events.push(await runTask({} as never));

  expect(events).toEqual(['finished', 'success']);
});
