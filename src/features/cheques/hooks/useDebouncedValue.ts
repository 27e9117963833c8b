import { useEffect, useState } from 'react';

import { scheduleTimeout } from '@/shared/async';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `text` once typing pauses, so that a request is not sent for each keystroke. */
export function useDebouncedValue(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    if (text === debouncedText) return undefined;
    return scheduleTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
  }, [text, debouncedText]);
  return debouncedText;
}
