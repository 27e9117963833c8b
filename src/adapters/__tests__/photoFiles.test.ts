import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoFiles } from '../photoFiles';

const photoFiles = createPhotoFiles();

async function saveCachedPhoto(id: string) {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.create({ overwrite: true });
  cachedFile.write('content');
  await photoFiles.saveFile(id, { uri: cachedFile.uri, mimeType: 'image/jpeg' });
  return cachedFile;
}

beforeEach(() => new Directory(Paths.document).list().forEach((entry) => entry.delete()));

test('no id is listed before the first save', async () => {
  expect(await photoFiles.listIds()).toEqual([]);
});

test('a saved photo outlives its source in the cache', async () => {
  const cachedFile = await saveCachedPhoto('first');

  cachedFile.delete();

  expect(await new File((await photoFiles.getFile('first')).uri).text()).toBe('content');
});

test('a deleted photo is no longer listed', async () => {
  await saveCachedPhoto('first');
  await saveCachedPhoto('second');

  await photoFiles.deleteFile('first');

  expect(await photoFiles.listIds()).toEqual(['second']);
});

test('a missing source rejects', async () => {
  const photo = { uri: new File(Paths.cache, 'missing.jpg').uri, mimeType: 'image/jpeg' };

  await expect(photoFiles.saveFile('first', photo)).rejects.toThrow();
});
