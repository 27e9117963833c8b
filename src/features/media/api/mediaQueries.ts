import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode, unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useServices, type LocalFile } from '@/shared/services';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Whether sending the same content again would fail with the same `error`. */
export function isContentRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'unsupported_media') || hasErrorCode(error, 'payload_too_large');
}

/** Returns a function that uploads a file. It rejects with `ApiError` or `ConnectionError`. */
export function useUploadMedia() {
  const api = useApi();
  const { mediaFiles } = useServices();

  return (
    file: LocalFile,
    onProgress: (progress: number) => void,
  ): Promise<Schemas['MediaRead']> => {
    const client = api.withTimeout(TRANSFER_TIMEOUT_MS, (request, { signal }) =>
      mediaFiles.uploadFile(request, file, { signal, onProgress }),
    );
    return unwrapResponse(client.POST('/media', { body: { file: file.uri } }));
  };
}

/** Downloads a stored photo (`jpg`) or voice note (`wav`) once, and returns its local URI. */
export function useMediaUri(mediaKey: string, extension: 'jpg' | 'wav'): UseQueryResult<string> {
  const api = useApi();
  const { mediaFiles } = useServices();

  return useQuery({
    queryKey: ['media', mediaKey],
    async queryFn() {
      const content = await unwrapResponse(
        api
          .withTimeout(TRANSFER_TIMEOUT_MS)
          .GET('/media/{id}', { params: { path: { id: mediaKey } }, parseAs: 'arrayBuffer' }),
      );
      return mediaFiles.cacheFile(`${mediaKey}.${extension}`, content);
    },
    staleTime: Infinity,
  });
}
