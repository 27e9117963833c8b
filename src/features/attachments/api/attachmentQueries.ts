import { useQuery } from '@tanstack/react-query';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import { isAttachment, useUploadListener } from '@/shared/uploads';

import { useIsUnsent } from '../hooks/useIsUnsent';

export function useAttachment(entryId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'photo', entryId],
    queryFn: () =>
      unwrapResponse(api.GET('/entries/{id}/photo', { params: { path: { id: entryId } } })),
    select: ({ attachment }) => attachment,
    enabled: !useIsUnsent(entryId),
  });

  // After a refusal, this fetches the photo that caused it.
  useUploadListener(async ({ type, upload }) => {
    const isOwnPhoto = isAttachment(upload) && upload.content.entryId === entryId;
    if (isOwnPhoto && type !== 'storageFailed') await query.refetch();
  });
  return query;
}
