export { AppLock } from './components/AppLock';
export { AppLockSwitch } from './components/AppLockSwitch';
export { deferUntilUnlocked, isAppLocked, useIsAppLocked } from './lockStatus';
