import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/shared/services';

const EXTENSION = '.jpg';

export function createPhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'pendingPhotos');
  const resolveFile = (id: string) => new File(directory, id + EXTENSION);

  return {
    async saveFile(id, photo) {
      directory.create({ idempotent: true });
      await new File(photo.uri).copy(resolveFile(id));
    },
    getFile: async (id) => ({ uri: resolveFile(id).uri, mimeType: 'image/jpeg' }),
    deleteFile: async (id) => resolveFile(id).delete(),
    listIds: async () =>
      directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [],
  };
}
