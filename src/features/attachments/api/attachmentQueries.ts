import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useUploadMedia } from '@/features/media';
import { hasErrorCode, LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';

import { useUnsentIds } from '../hooks/useUnsentIds';
import type { PendingPhoto } from '../model/pendingPhoto';

function getQueryKey(entryId: string) {
  return [LEDGER_QUERY_KEY, 'photo', entryId];
}

export function useAttachment(entryId: string) {
  const api = useApi();
  const isOnServer = !useUnsentIds().has(entryId);

  return useQuery({
    queryKey: getQueryKey(entryId),
    queryFn: () =>
      unwrapResponse(api.GET('/entries/{id}/photo', { params: { path: { id: entryId } } })),
    select: ({ attachment }) => attachment,
    enabled: isOnServer,
  });
}

/** Returns a function that uploads a photo and attaches it. It is safe to repeat. */
export function useSendPhoto() {
  const api = useApi();
  const queryClient = useQueryClient();
  const uploadMedia = useUploadMedia();

  return async (photo: PendingPhoto, onProgress: (progress: number) => void): Promise<void> => {
    const { clientId, entryId, replacedMediaKey } = photo;
    const { mediaKey } = await uploadMedia(photo.file, onProgress);
    try {
      await unwrapResponse(
        api.POST('/entries/{id}/photo', {
          params: { path: { id: entryId } },
          body: { clientId, mediaKey, replacedMediaKey },
        }),
      );
    } catch (error) {
      // This code means that an earlier attempt attached the photo, and its response was lost.
      if (!hasErrorCode(error, 'client_id_reused')) throw error;
    } finally {
      await queryClient.invalidateQueries({ queryKey: getQueryKey(entryId) });
    }
  };
}
