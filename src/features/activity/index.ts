export { ActivityScreen } from './screens/ActivityScreen';
