import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/adapters';
import { App } from '@/app/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}
const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
