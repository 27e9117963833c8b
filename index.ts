import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createNativeServices } from '@/adapters';
import { scheduleBackgroundTask } from '@/adapters/backgroundTask';
import type * as CrashReports from '@/adapters/crashReports';
import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/runBackgroundTask';
import type { Services } from '@/shared/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

let reportError: Services['reportError'];
if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- unlike an import, it leaves Sentry out of a build with no DSN
  const { startCrashReports }: typeof CrashReports = require('@/adapters/crashReports');
  reportError = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
}

const services = { ...createNativeServices(apiUrl), reportError };

void preventAutoHideAsync();
scheduleBackgroundTask(() => runBackgroundTask(services));
registerRootComponent(() => createElement(App, { services }));
