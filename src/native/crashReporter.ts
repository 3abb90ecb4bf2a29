import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/lib/platform';

/** The engine words these messages, which name identifiers and never quote values. */
const ENGINE_ERROR_TYPES = new Set(['ReferenceError', 'TypeError']);

/**
 * Keeps error types, stacks and device facts. A message can quote SQL parameters, a file name or
 * an invite link, so messages are removed.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) =>
    ENGINE_ERROR_TYPES.has(exception.type ?? '') ? exception : { ...exception, value: undefined },
  );
  return {
    ...event,
    exception: { values },
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  let isStarted = false;

  return {
    setEnabled(isEnabled) {
      if (dsn === undefined || isEnabled === isStarted) {
        return;
      }
      isStarted = isEnabled;
      if (!isEnabled) {
        void Sentry.close();
        return;
      }
      // `beforeSend` never sees a native crash, but the other options reach the native SDKs.
      Sentry.init({
        dsn,
        beforeSend: scrubEvent,
        maxBreadcrumbs: 0,
        sendDefaultPii: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
        enableAutoSessionTracking: false,
        enableCaptureFailedRequests: false,
      });
    },
    reportError(error) {
      console.error(error);
      if (isStarted) {
        Sentry.captureException(error);
      }
    },
  };
}
