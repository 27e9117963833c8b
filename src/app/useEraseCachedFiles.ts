import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { deviceStorage, useSession } from '@/shared/session';
import { deleteOrphanedFiles } from '@/shared/uploads';

/** Erases a business's files after a sign-out, a removal from the team or a deletion. */
export function useEraseCachedFiles(): void {
  const { eraseCachedFiles, uploadFiles } = useServices();
  const { profile, endedMembership } = useSession();
  const isMember = Boolean(profile?.member);

  useEffect(() => {
    if (!isMember) eraseCachedFiles().catch(ignoreError);
  }, [eraseCachedFiles, isMember]);

  // The records of an ended membership are erased only when its notice is dismissed.
  useEffect(() => {
    if (isMember || endedMembership) return;
    deleteOrphanedFiles({ storage: deviceStorage, uploadFiles }).catch(ignoreError);
  }, [endedMembership, isMember, uploadFiles]);
}
