import {
  isSubmission,
  useUploadListener,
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
  const submissions = useUploads((uploads) => uploads.filter(isSubmission).reverse());
  const { drafts } = usePendingDrafts();
  const { addDrafts } = usePendingDraftsCache();

  useUploadListener(async (event) => {
    if (event.type !== 'sent' || !event.result || !isSubmission(event.upload)) return;
    // A replayed request can return drafts that have been settled since.
    await addDrafts(event.result.items.filter((draft) => draft.status === 'pending'));
    onSent?.(event.upload, event.result);
  });

  // A message whose response was lost must not stay "not sent" beside its own card.
  return submissions.filter(
    ({ clientId }) => !drafts.some((draft) => draft.channelMessageId === clientId),
  );
}
