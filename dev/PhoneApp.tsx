import { createNativeServices } from '@/adapters';
import { App } from '@/app/App';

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

export default function PhoneApp() {
  return <App services={services} />;
}
