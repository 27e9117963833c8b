import { captureException, init } from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Reports uncaught errors from now on, and returns a function that reports a caught one. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  init({
    dsn,
    beforeSend: scrubEvent,
    // Breadcrumbs hold URLs with search text, console output and the labels of tapped controls.
    maxBreadcrumbs: 0,
    // The native SDKs would send these themselves, without `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return (error) => void captureException(error);
}
