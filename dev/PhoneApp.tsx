import { createNativeServices } from '@/adapters';
import { scheduleBackgroundTask } from '@/adapters/backgroundTask';
import { App } from '@/app/App';
import { syncInBackground } from '@/shared/session';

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

scheduleBackgroundTask(() => syncInBackground(services));

export default function PhoneApp() {
  return <App services={services} />;
}
