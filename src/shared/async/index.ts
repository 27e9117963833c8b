/** Runs `callback` once after `delayMs`, and returns a function that cancels it. */
export type ScheduleTimeout = (callback: () => void, delayMs: number) => () => void;

export const scheduleTimeout: ScheduleTimeout = (callback, delayMs) => {
  const timeout = setTimeout(callback, delayMs);
  return () => clearTimeout(timeout);
};

/** Waits for `task`, but for at most `timeoutMs`. The task continues after the timeout. */
export function waitWithTimeout(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = scheduleTimeout(resolve, timeoutMs);
    void task.then(resolve, reject).finally(cancelTimeout);
  });
}

/** Returns a function that runs its tasks one at a time, in the order of the calls. */
export function createMutex(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** A rejection handler for work whose failure needs no action. */
export function ignoreError(): undefined {
  return undefined;
}
