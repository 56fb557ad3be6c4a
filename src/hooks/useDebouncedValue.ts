import { useEffect, useState } from 'react';

/** Returns the last value that stayed unchanged for delayMs. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return;
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
