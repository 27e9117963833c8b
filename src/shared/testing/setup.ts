import 'react-native-gesture-handler/jestSetup';

import { loadSqlite } from './memoryDatabase';

beforeAll(loadSqlite);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn().mockReturnValue({ play: jest.fn(), seekTo: jest.fn() }),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0 }),
}));
// Jest's stand-in for a frame is a timer, which can fire outside `act`.
jest.mock('@/shared/lib/useHasPainted', () => ({ useHasPainted: () => true }));
// Jest has no layout, so a list's next batch adds no rows, and its 50 ms timer fires outside `act`.
jest.mock('@react-native/virtualized-lists', () => {
  const lists = jest.requireActual('@react-native/virtualized-lists');
  lists.default.VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 600_000 };
  return lists;
});
