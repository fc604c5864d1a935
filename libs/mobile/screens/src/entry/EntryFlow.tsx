import type { ReactNode } from 'react';

export function EntryFlow(): ReactNode {
  return null;
}
