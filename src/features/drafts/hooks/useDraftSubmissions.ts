import { useEffect, useEffectEvent, useState } from 'react';

import { useUploadMedia } from '@/features/media';
import { hasErrorCode, unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useSyncNow } from '@/shared/outbox';
import { useServices, type LocalFile } from '@/shared/services';

import { usePendingDrafts, usePendingDraftsCache, type Draft } from '../api/draftQueries';
import type { DraftContent } from '../model/draftContent';

/** A message or a file for which `POST /drafts` has not succeeded yet. */
export interface Submission {
  clientId: string;
  content: DraftContent;
  /** Set once the file is uploaded, so that a retry repeats the very same request. */
  mediaKey?: string;
  progress: number;
  error: Error | null;
}

interface SubmissionCallbacks {
  onCreated?: (drafts: Draft[]) => void;
  onFailed?: (clientId: string, error: Error) => void;
  /** Called when a submission has reached the server, or the user has removed it. */
  onRemoved?: (clientId: string) => void;
}

/** `submissions` holds those that are in progress or have failed, newest first. */
export function useDraftSubmissions({ onCreated, onFailed, onRemoved }: SubmissionCallbacks = {}) {
  const api = useApi();
  const syncNow = useSyncNow();
  const uploadMedia = useUploadMedia();
  const { createId } = useServices();
  const { drafts: pendingDrafts } = usePendingDrafts();
  const { addDrafts } = usePendingDraftsCache();
  const [submissions, setSubmissions] = useState<Submission[]>([]);

  function updateSubmission({ clientId }: Submission, changes: Partial<Submission>) {
    setSubmissions((current) =>
      current.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
    );
  }

  function removeSubmission({ clientId }: Submission) {
    setSubmissions((current) => current.filter((item) => item.clientId !== clientId));
    onRemoved?.(clientId);
  }

  async function uploadFile(submission: Submission, file: LocalFile): Promise<string> {
    const { mediaKey } = await uploadMedia(file, (progress) =>
      updateSubmission(submission, { progress }),
    );
    updateSubmission(submission, { mediaKey });
    return mediaKey;
  }

  async function prepareBody(submission: Submission): Promise<Schemas['DraftCreate']> {
    const { clientId, content } = submission;
    if (content.kind === 'text') return { clientId, text: content.text };
    const mediaKey = submission.mediaKey ?? (await uploadFile(submission, content.file));
    return { clientId, mediaKey, documentType: content.documentType };
  }

  async function createDrafts(submission: Submission) {
    // The server can match only the customers that it has, so queued writes go first.
    const [body] = await Promise.all([prepareBody(submission), syncNow()]);
    const { items } = await unwrapResponse(api.POST('/drafts', { body }));
    // A replayed request can return drafts that have been settled since.
    await addDrafts(items.filter((draft) => draft.status === 'pending'));
    removeSubmission(submission);
    onCreated?.(items);
  }

  function sendSubmission(submission: Submission) {
    createDrafts(submission).catch((error: Error) => {
      // This code means that an earlier upload of the same file has already become a draft.
      if (hasErrorCode(error, 'client_id_reused')) return removeSubmission(submission);
      updateSubmission(submission, { error });
      onFailed?.(submission.clientId, error);
    });
  }

  function retrySubmission(submission: Submission) {
    updateSubmission(submission, { error: null });
    sendSubmission(submission);
  }

  /** Pass the `clientId` of an earlier attempt, so that the server creates the drafts once. */
  function submitContent(content: DraftContent, clientId = createId()) {
    const submission = { clientId, content, progress: 0, error: null };
    setSubmissions((current) => [submission, ...current]);
    sendSubmission(submission);
  }

  // A message whose response was lost must not stay "not sent" beside its own card.
  const replayReceivedSubmissions = useEffectEvent((drafts: Draft[]) => {
    const receivedIds = new Set(drafts.map((draft) => draft.channelMessageId));
    for (const submission of submissions) {
      if (submission.error && receivedIds.has(submission.clientId)) sendSubmission(submission);
    }
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it sets state only after a response
  useEffect(() => replayReceivedSubmissions(pendingDrafts), [pendingDrafts]);

  return { submissions, submitContent, retrySubmission, removeSubmission };
}
