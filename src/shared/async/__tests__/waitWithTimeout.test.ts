import { waitWithTimeout } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a task that is still running ends the wait at the timeout', async () => {
  const onResolve = jest.fn();
  void waitWithTimeout(new Promise(() => undefined), 100).then(onResolve);

  await jest.advanceTimersByTimeAsync(100);

  expect(onResolve).toHaveBeenCalled();
});

test('a completed task ends the wait at once', async () => {
  await expect(waitWithTimeout(Promise.resolve(), 100)).resolves.toBeUndefined();
});
