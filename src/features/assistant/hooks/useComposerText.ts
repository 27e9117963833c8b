import { z } from 'zod';

import { useStoredEdits, type EditsStore } from '@/features/drafts';

const COMPOSER_STORE: EditsStore<string> = {
  name: 'composer',
  format: { version: 1, schema: z.string() },
  initialEdits: '',
};

/** After a storage error, the text is still on screen and can be sent. */
export function useComposerText(): [text: string, setText: (text: string) => void] {
  const { edits, setEdits } = useStoredEdits(COMPOSER_STORE, 'text');
  return [edits, setEdits];
}
