import { Directory, File, Paths } from 'expo-file-system';

import type { UploadFiles } from '@/shared/services';

/** Renaming it would lose the files of phones that update with uploads queued. */
const DIRECTORY_NAME = 'pendingPhotos';
const IOS_CACHE_PATH = '/Library/Caches/';

/** An update moves the cache on iOS, and `uri` may have been stored before one. */
function resolveSourceFile(uri: string): File {
  const [, cachedPath] = uri.split(IOS_CACHE_PATH);
  return new File(cachedPath ? Paths.cache.uri + cachedPath : uri);
}

export function createUploadFiles(): UploadFiles {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  return {
    async saveFile(name, sourceUri) {
      directory.create({ idempotent: true });
      await resolveSourceFile(sourceUri).copy(new File(directory, name), { overwrite: true });
    },
    getUri: async (name) => new File(directory, name).uri,
    hasFile: async (uri) => new File(uri).exists,
    deleteFile: async (name) => new File(directory, name).delete(),
    listNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
  };
}
