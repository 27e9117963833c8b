import { useEffect } from 'react';

import { deleteOrphanedPhotos } from '@/features/attachments';
import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';

/** Erases a business's files after a sign-out, a removal from the team or a deletion. */
export function useEraseCachedFiles(): void {
  const { eraseCachedFiles, photoFiles } = useServices();
  const { profile, endedMembership } = useSession();
  const isMember = Boolean(profile?.member);

  useEffect(() => {
    if (!isMember) eraseCachedFiles().catch(ignoreError);
  }, [eraseCachedFiles, isMember]);

  // The records of an ended membership are erased only when its notice is dismissed.
  useEffect(() => {
    if (!isMember && !endedMembership) deleteOrphanedPhotos(photoFiles).catch(ignoreError);
  }, [endedMembership, isMember, photoFiles]);
}
