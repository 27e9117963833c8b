import { createNativeServices } from '@/adapters';
import { App } from '@/app/App';

import { getDevApiUrl } from './apiUrl';
import { createDevServices } from './devServices';

const apiUrl = getDevApiUrl();
const services = { ...createNativeServices(apiUrl), ...createDevServices(apiUrl) };

export default function PhoneApp() {
  return <App services={services} />;
}
