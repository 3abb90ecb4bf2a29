import { defineTask } from 'expo-task-manager';

import { createBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

const crashReporter = { setEnabled: jest.fn(), reportError: jest.fn() };

async function runAsSystem(runTask: () => Promise<void>) {
  await createBackgroundTask(crashReporter).register(runTask);
  return jest.mocked(defineTask).mock.lastCall[1]();
}

it('returns success when the task resolves', async () => {
  expect(await runAsSystem(async () => {})).toBe('success');
});

it('reports the error of a task that rejects, and returns failure', async () => {
  const error = new Error('The keychain is locked');

  expect(await runAsSystem(() => Promise.reject(error))).toBe('failed');
  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
