import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

// Loaded lazily, because some native adapters throw when a browser imports them.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./preview/PreviewApp') : import('./PhoneApp'),
);

registerRootComponent(() => createElement(DevApp));
