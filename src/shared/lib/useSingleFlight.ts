import { useRef } from 'react';

/**
 * Wraps `action` so that a call made while it is running is ignored. Disabling a button is not
 * enough for that: the second tap of a double tap can arrive before the next render.
 */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isRunning = useRef(false);

  return async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...args);
    } finally {
      isRunning.current = false;
    }
  };
}
