import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

// Some native adapters throw when a browser imports them. The import starts at once, because a
// background launch on Android renders nothing and must still define its task.
const appModule = Platform.OS === 'web' ? import('./preview/PreviewApp') : import('./PhoneApp');
const DevApp = lazy(() => appModule);

registerRootComponent(() => createElement(DevApp));
