import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import { storedSubmissionSchema, useDraftSubmissions } from '@/features/drafts';
import { ignoreError } from '@/shared/async';
import { useMemberCache } from '@/shared/session';

// One record holds both, so that a text moves from the composer to a submission atomically.
const unsentSchema = z.object({
  text: z.string(),
  submissions: z.array(storedSubmissionSchema),
});
const UNSENT_FORMAT = { version: 1, schema: unsentSchema };

/** The composer's text and submissions. After a restart, the submissions are sent again. */
export function useUnsentMessages() {
  const { storage, keyPrefix } = useMemberCache('assistant');
  const key = `${keyPrefix}unsent`;
  const { submissions, submitContent, retrySubmission, removeSubmission } = useDraftSubmissions();
  const [text, setText] = useState('');
  const [isRestored, setIsRestored] = useState(false);

  const restoreMessages = useEffectEvent((stored: z.infer<typeof unsentSchema> | undefined) => {
    if (stored) {
      setText((typedText) => typedText || stored.text);
      for (const { content, clientId } of [...stored.submissions].reverse()) {
        submitContent(content, clientId);
      }
    }
    setIsRestored(true);
  });

  useEffect(() => {
    storage.read(UNSENT_FORMAT, [key]).then(([stored]) => restoreMessages(stored), ignoreError);
  }, [storage, key]);

  useEffect(() => {
    // After a storage error, the messages are still on screen and can be sent.
    if (isRestored) storage.write(UNSENT_FORMAT, [[key, { text, submissions }]]).catch(ignoreError);
  }, [storage, key, isRestored, text, submissions]);

  return { text, setText, submissions, submitContent, retrySubmission, removeSubmission };
}
