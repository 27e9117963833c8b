// This index loads React Native. A test that renders nothing imports the modules directly.
export * from './builders';
export { createTestPush } from './createTestPush';
export * from './draftBuilders';
export { failNextStorageWrite } from './failNextStorageWrite';
export { respondWithError } from './fakeServer';
export * from './interactions';
export { listStoredKeys } from './listStoredKeys';
export { openTestLedger } from './openTestLedger';
export * from './photos';
export { prepareDevice, type DeviceOptions } from './prepareDevice';
export { renderScreen, type RenderOptions } from './renderScreen';
export * from './uploadBuilders';
export { withRestartButton } from './withRestartButton';
