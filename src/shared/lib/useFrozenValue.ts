import { useState } from 'react';

/** Returns `value`, or while `isFrozen` the last value from before. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && lastValue !== value) setLastValue(value);
  return isFrozen ? lastValue : value;
}
