import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that a search does not run per keystroke. */
export function useDebouncedValue<Value>(value: Value, initialValue: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);

  return debouncedValue;
}
