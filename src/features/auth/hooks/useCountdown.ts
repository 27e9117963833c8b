import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down from mounting. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - startTimeMs) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startTimeMs]);

  function restartCountdown() {
    setStartTimeMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
