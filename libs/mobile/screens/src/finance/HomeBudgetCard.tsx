import type { ReactNode } from 'react';

export function HomeBudgetCard(): ReactNode {
  return null;
}
