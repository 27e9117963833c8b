import { Directory, File, Paths } from 'expo-file-system';

import { createUploadFiles } from '../uploadFiles';

const uploadFiles = createUploadFiles();

function createCachedFile(content = 'content') {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.create({ overwrite: true });
  cachedFile.write(content);
  return cachedFile;
}

async function readCopy(name: string) {
  return new File(await uploadFiles.getUri(name)).text();
}

beforeEach(() => new Directory(Paths.document).list().forEach((entry) => entry.delete()));

test('no name is listed before the first save', async () => {
  expect(await uploadFiles.listNames()).toEqual([]);
});

test('a copy outlives its source in the cache', async () => {
  const cachedFile = createCachedFile();
  await uploadFiles.saveFile('first.jpg', cachedFile.uri);

  cachedFile.delete();

  expect(await readCopy('first.jpg')).toBe('content');
});

test('a second save overwrites an incomplete copy', async () => {
  await uploadFiles.saveFile('first.jpg', createCachedFile('cont').uri);

  await uploadFiles.saveFile('first.jpg', createCachedFile().uri);

  expect(await readCopy('first.jpg')).toBe('content');
});

test('a source is found after an iOS update has moved the cache', async () => {
  createCachedFile();

  await uploadFiles.saveFile('first.jpg', 'file:///Application/OLD/Library/Caches/photo.jpg');

  expect(await readCopy('first.jpg')).toBe('content');
});

test('a photo that version 0.1.0 copied is found by its name', async () => {
  const releasedFile = new File(Paths.document, 'pendingPhotos', 'photo-1.jpg');
  releasedFile.create({ intermediates: true });
  releasedFile.write('content');

  expect(await readCopy('photo-1.jpg')).toBe('content');
});

test('a deleted file is no longer listed', async () => {
  await uploadFiles.saveFile('first.jpg', createCachedFile().uri);
  await uploadFiles.saveFile('second.m4a', createCachedFile().uri);

  await uploadFiles.deleteFile('first.jpg');

  expect(await uploadFiles.listNames()).toEqual(['second.m4a']);
});

test('a missing source rejects', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(uploadFiles.saveFile('first.jpg', uri)).rejects.toThrow();
});
