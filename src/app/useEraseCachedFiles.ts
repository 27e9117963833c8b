import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';

/** Erases a business's files after a sign-out, a removal from the team or a deletion. */
export function useEraseCachedFiles(): void {
  const { eraseCachedFiles } = useServices();
  const isMember = Boolean(useSession().profile?.member);

  useEffect(() => {
    if (!isMember) eraseCachedFiles().catch(ignoreError);
  }, [eraseCachedFiles, isMember]);
}
