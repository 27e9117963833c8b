import { useEffect } from 'react';

import {
  isSubmission,
  useUploadListener,
  useUploadQueue,
  useUploads,
  type DraftContent,
  type SubmissionResult,
  type Upload,
} from '@/shared/uploads';

import { usePendingDrafts, usePendingDraftsCache } from '../api/draftQueries';

/** A message or a file for which `POST /drafts` has not succeeded yet. */
export type Submission = Upload<DraftContent>;

/** Returns the submissions in the upload queue, newest first. */
export function useDraftSubmissions(
  onSent?: (submission: Submission, result: SubmissionResult) => void,
): Submission[] {
  const queue = useUploadQueue();
  const { drafts } = usePendingDrafts();
  const { addDrafts } = usePendingDraftsCache();

  useUploadListener(async (event) => {
    if (event.type !== 'sent' || !event.result || !isSubmission(event.upload)) return;
    // A replayed request can return drafts that have been settled since.
    await addDrafts(event.result.items.filter((draft) => draft.status === 'pending'));
    onSent?.(event.upload, event.result);
  });

  // A message whose response was lost must not stay "not sent" beside its own card.
  useEffect(() => {
    const receivedIds = new Set(drafts.map((draft) => draft.channelMessageId));
    for (const upload of queue.state.getState().uploads) {
      const isInterrupted = upload.delivery.status === 'interrupted';
      if (isInterrupted && receivedIds.has(upload.clientId)) queue.retry(upload);
    }
  }, [drafts, queue]);

  return useUploads((uploads) => uploads.filter(isSubmission).reverse());
}
