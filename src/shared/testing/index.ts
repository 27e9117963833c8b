export * from './builders';
export { createTestServices } from './createTestServices';
export { refuse } from './fakeServer';
export { prepareDevice } from './prepareDevice';
export { flushUpdates, pressButton, renderScreen } from './renderScreen';
