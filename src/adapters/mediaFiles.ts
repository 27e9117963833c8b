import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { MediaFiles } from '@/shared/services';

/** Empties the cache of the previous launch, whose files can belong to another account. */
export function createMediaFiles(): MediaFiles {
  const cacheDirectory = new Directory(Paths.cache, 'media');
  if (cacheDirectory.exists) cacheDirectory.delete();

  return {
    async uploadFile(request, { uri, mimeType }, { signal, onProgress }) {
      const { body, status } = await new File(uri).upload(request.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType,
        headers: { Authorization: request.headers.get('Authorization') ?? '' },
        // A background session would wait for a connection instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      });
      return new Response(body, { status });
    },

    cacheFile(name, content) {
      const file = new File(cacheDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(content));
      return file.uri;
    },
  };
}
