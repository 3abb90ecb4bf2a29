import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

function applyBeforeSend(event: object) {
  createCrashReporter(DSN).setEnabled(true);
  return jest.mocked(Sentry.init).mock.lastCall[0].beforeSend(event, {});
}

it('stays off without a DSN', () => {
  createCrashReporter(undefined).setEnabled(true);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('reports only while it is enabled', () => {
  const reporter = createCrashReporter(DSN);

  reporter.reportError('before');
  reporter.setEnabled(true);
  reporter.reportError('during');
  reporter.setEnabled(false);
  reporter.reportError('after');

  expect(jest.mocked(Sentry.captureException).mock.calls).toEqual([['during']]);
});

it('stops the native SDK when it is disabled', () => {
  const reporter = createCrashReporter(DSN);

  reporter.setEnabled(true);
  reporter.setEnabled(false);

  expect(Sentry.close).toHaveBeenCalledTimes(1);
});

it('removes diary content and links from an event, and keeps the stack', () => {
  const stacktrace = { frames: [{ function: 'insertTree' }] };

  const event = applyBeforeSend({
    exception: { values: [{ type: 'Error', value: 'params: Dad’s oak,51.5', stacktrace }] },
    breadcrumbs: [{ message: '/join/token' }],
    extra: { __serialized__: { note: 'blossom' } },
    request: { url: 'leafback://join/token' },
    user: { id: 'installation' },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'Error', stacktrace }] } });
});

it('keeps the message of a TypeError', () => {
  const exception = { values: [{ type: 'TypeError', value: 'undefined is not a function' }] };

  expect(applyBeforeSend({ exception })).toEqual({ exception });
});
