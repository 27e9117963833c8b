import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeServices } from '@/adapters';
import { scheduleBackgroundTask } from '@/adapters/backgroundTask';
import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/runBackgroundTask';

import { getDevApiUrl } from './apiUrl';
import { createDevServices } from './devServices';
import { withFakePushService } from './fakePushService';

const apiUrl = getDevApiUrl();
const nativeServices = createNativeServices(apiUrl);
const services = {
  ...nativeServices,
  ...createDevServices(apiUrl, nativeServices.dialogs),
  push: withFakePushService(nativeServices.push, apiUrl),
};

void preventAutoHideAsync();
scheduleBackgroundTask(() => runBackgroundTask(services));

export default function PhoneApp() {
  return <App services={services} />;
}
