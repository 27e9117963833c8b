import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDraftCache } from '@/features/drafts';
import { unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';

type MappingChange = Omit<Schemas['MappingChange'], 'clientId'>;

/** Reading 10,000 rows takes longer than an ordinary request. */
const MAPPING_TIMEOUT_MS = 90_000;

interface MappingChangeOptions {
  /** Whether the owner has edited lines, which a new reading replaces. */
  hasLineEdits: boolean;
  onChanged: (change: MappingChange) => void;
}

export function useMappingChange(
  draftId: string,
  { hasLineEdits, onChanged }: MappingChangeOptions,
) {
  const { t } = useTranslation(['imports', 'common']);
  const api = useApi();
  const { createId, dialogs } = useServices();
  const { setDraft, refetchDraft } = useDraftCache(draftId);
  const guardWrite = useWriteGuard();

  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (change: MappingChange) =>
      unwrapResponse(
        api.withTimeout(MAPPING_TIMEOUT_MS).POST('/drafts/{id}/mapping', {
          params: { path: { id: draftId } },
          body: { ...change, clientId: createId() },
        }),
      ),
    onSuccess(draft, change) {
      setDraft(draft);
      onChanged(change);
    },
    // The request may have succeeded, with only its response lost.
    onError: refetchDraft,
  });

  const confirmLosingEdits = () =>
    dialogs.confirm({
      title: t('columns.reread.title'),
      message: t('columns.reread.message'),
      confirmLabel: t('columns.reread.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });

  const changeMapping = useSingleFlight(async (change: MappingChange) => {
    if (hasLineEdits && !(await confirmLosingEdits())) return;
    await guardWrite(() => mutateAsync(change).catch(ignoreError));
  });

  return { changeMapping, isReading: isPending, error };
}
