import { useState } from 'react';

/**
 * Keeps the first result of `computeValue` that is not null. An editor decrypts its record this
 * way, so that its draft outlives the vault key.
 */
export function useFirstValue<Value>(computeValue: () => Value | null): Value | null {
  const [keptValue, setKeptValue] = useState<Value | null>(null);
  const value = keptValue ?? computeValue();
  if (value !== keptValue) setKeptValue(value);
  return value;
}
