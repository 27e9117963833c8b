import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestServices } from '@/shared/testing/createTestServices';

import { createPhotoStorage, deleteOrphanedPhotos } from '../photoStorage';

const RECORD = { clientId: 'photo-1', entryId: 'entry-1', customerId: 'customer-1' };

async function storePhoto() {
  await AsyncStorage.clear();
  const { photoFiles } = createTestServices();
  const file = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
  await createPhotoStorage(photoFiles, 'member-1/').savePhoto(RECORD, file);
  return photoFiles;
}

test('a stored photo is queued after a restart', async () => {
  const photoFiles = await storePhoto();

  const photos = await createPhotoStorage(photoFiles, 'member-1/').listPhotos();

  expect(photos).toMatchObject([{ ...RECORD, upload: { status: 'queued' } }]);
});

describe('after a restart, a reserved photo', () => {
  const sourceFile = { uri: 'file:///cache/picked.jpg', mimeType: 'image/jpeg' };

  async function reservePhoto() {
    await AsyncStorage.clear();
    const storage = createPhotoStorage(createTestServices().photoFiles, 'member-1/');
    await storage.reservePhoto(RECORD, sourceFile);
    return storage;
  }

  test('whose copy is incomplete is read from its source', async () => {
    const storage = await reservePhoto();

    expect(await storage.listPhotos()).toMatchObject([{ file: sourceFile }]);
  });

  test('whose copy is complete is read from the copy', async () => {
    const storage = await reservePhoto();

    await storage.savePhoto(RECORD, sourceFile);

    expect(await storage.listPhotos()).toMatchObject([{ file: { uri: 'file:///photo.jpg' } }]);
  });
});

test('a photo is not listed for another member', async () => {
  const photoFiles = await storePhoto();

  expect(await createPhotoStorage(photoFiles, 'member-2/').listPhotos()).toEqual([]);
});

test('only a file without a record is deleted as orphaned', async () => {
  const photoFiles = await storePhoto();
  jest.mocked(photoFiles.listIds).mockResolvedValue(['photo-1', 'photo-2']);

  await deleteOrphanedPhotos(photoFiles);

  expect(jest.mocked(photoFiles.deleteFile).mock.calls).toEqual([['photo-2']]);
});
