import type { ReactNode } from 'react';

export function HomeBillsSection(): ReactNode {
  return null;
}
