import { useEffect, useEffectEvent } from 'react';

import {
  storedSubmissionSchema,
  useDraftSubmissions,
  type Draft,
  type DraftContent,
} from '@/features/drafts';
import { isContentRefusal } from '@/features/media';
import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { useMemberCache } from '@/shared/session';

const FILE_FORMAT = { version: 1, schema: storedSubmissionSchema };

/** The Import screen's submissions. When it opens again, the unsent ones are sent again. */
export function useUnsentFiles(onCreated: (drafts: Draft[]) => void) {
  const { createId } = useServices();
  const { storage, keyPrefix } = useMemberCache('importFiles');
  const { submissions, submitContent, retrySubmission, removeSubmission } = useDraftSubmissions({
    onCreated,
    // An effect would miss an upload that finishes after the screen has closed.
    onRemoved: eraseRecord,
    onFailed(clientId, error) {
      if (isContentRefusal(error)) eraseRecord(clientId);
    },
  });

  function eraseRecord(clientId: string) {
    storage.remove([keyPrefix + clientId]).catch(ignoreError);
  }

  const restoreSubmissions = useEffectEvent(async () => {
    for (const record of await storage.read(FILE_FORMAT, await storage.listKeys(keyPrefix))) {
      if (record) submitContent(record.content, record.clientId);
    }
  });
  useEffect(() => void restoreSubmissions().catch(ignoreError), []);

  function submitFile(content: DraftContent) {
    const clientId = createId();
    // After a storage error, the file is still on screen and can be sent.
    storage.write(FILE_FORMAT, [[keyPrefix + clientId, { clientId, content }]]).catch(ignoreError);
    submitContent(content, clientId);
  }

  return { submissions, submitFile, retrySubmission, removeSubmission };
}
