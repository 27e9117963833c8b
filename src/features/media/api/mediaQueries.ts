import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/shared/api';
import { useServices } from '@/shared/services';
import { TRANSFER_TIMEOUT_MS } from '@/shared/uploads';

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
