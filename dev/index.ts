import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

// A browser has to compile SQLite, and does so while the rest of the app loads.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would also run on a phone
if (Platform.OS === 'web') require('./preview/database');

async function importPreviewApp() {
  const previewModule = await import('./preview/PreviewApp');
  // The browser starts SQLite's worker in a task of low priority, which rendering would hold up.
  await new Promise((resolve) => setTimeout(resolve));
  return previewModule;
}

// Some native adapters throw when a browser imports them. The import starts at once, because a
// background launch on Android renders nothing and must still define its task.
const appModule = Platform.OS === 'web' ? importPreviewApp() : import('./PhoneApp');
const DevApp = lazy(() => appModule);

registerRootComponent(() => createElement(DevApp));
