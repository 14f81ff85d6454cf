import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineReminderRefreshTask, registerReminderRefreshTask } from './reminderRefreshTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function runDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask({ data: {}, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

it('registers the task under the name that it is defined with', async () => {
  defineReminderRefreshTask(jest.fn());

  await registerReminderRefreshTask();

  expect(defineTask).toHaveBeenCalledWith('refresh-reminders', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-reminders', { minimumInterval: 720 });
});

it('reports success when the refresh resolves', async () => {
  defineReminderRefreshTask(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the refresh rejects', async () => {
  defineReminderRefreshTask(() => Promise.reject(new Error('Network Error')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
