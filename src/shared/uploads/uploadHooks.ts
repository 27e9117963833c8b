import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { filterAttachments, type AttachmentContent, type Upload } from './model';
import type { UploadListener, UploadQueue } from './uploadQueue';

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (!queue) {
    throw new Error('An upload hook was called without a signed-in member');
  }
  return queue;
}

/** Renders again only when the items or properties of the selection change. */
export function useUploads<Selection>(
  select: (uploads: readonly Upload[]) => Selection,
): Selection {
  return useStore(
    useUploadQueue().state,
    useShallow(({ uploads }) => select(uploads)),
  );
}

/** Returns the unsent photos of an entry or a cheque, oldest first. */
export function usePendingPhotos(entryId: string): Upload<AttachmentContent>[] {
  return useUploads((uploads) => filterAttachments(uploads, entryId));
}

export function useUploadListener(listener: UploadListener): void {
  const queue = useUploadQueue();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => queue.addListener((event) => handleEvent(event)), [queue]);
}
