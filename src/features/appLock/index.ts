export { AppLock } from './components/AppLock';
export { AppLockSwitch } from './components/AppLockSwitch';
