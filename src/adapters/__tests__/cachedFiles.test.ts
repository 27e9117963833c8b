import { eraseCachedFiles } from '../cachedFiles';

const mockNames = new Set(['media', 'ImagePicker', 'Dueleaf-2027-01-08.xlsx', 'ExponentAsset.ttf']);

jest.mock('expo-file-system', () => ({
  Paths: {
    cache: {
      list: () => [...mockNames].map((name) => ({ name, delete: () => mockNames.delete(name) })),
    },
  },
}));

test('photos and exports are erased, and fonts are kept', async () => {
  await eraseCachedFiles();

  expect([...mockNames]).toEqual(['ExponentAsset.ttf']);
});
