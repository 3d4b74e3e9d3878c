import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { defineSyncTask, deviceBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

describe('the sync task', () => {
  it('is registered under its defined name, with the interval in minutes', async () => {
    defineSyncTask(jest.fn());
    const [taskName] = jest.mocked(defineTask).mock.calls[0];

    await deviceBackgroundTask.registerSyncTask(360);

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
  });

  it.each([
    ['succeeds', jest.fn().mockResolvedValue(true), BackgroundTaskResult.Success],
    ['fails', jest.fn().mockResolvedValue(false), BackgroundTaskResult.Failed],
    ['rejects', jest.fn().mockRejectedValue(new Error('Locked.')), BackgroundTaskResult.Failed],
  ])('tells the system when the sync %s', async (_case, runSync, expectedResult) => {
    defineSyncTask(runSync);
    const [, executeTask] = jest.mocked(defineTask).mock.calls[0];

    expect(await executeTask({} as TaskManagerTaskBody)).toBe(expectedResult);
  });
});
