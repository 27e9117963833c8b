import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '../hooks/useDebouncedValue';

jest.useFakeTimers();

test('the text is returned after 300 ms without a change', () => {
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: '' });
  rerender('41');

  act(() => jest.advanceTimersByTime(300));

  expect(result.current).toBe('41');
});

test('a change restarts the delay', () => {
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: '' });
  rerender('41');
  act(() => jest.advanceTimersByTime(200));
  rerender('417');

  act(() => jest.advanceTimersByTime(200));

  expect(result.current).toBe('');
});
