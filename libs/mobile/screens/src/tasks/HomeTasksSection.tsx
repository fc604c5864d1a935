import type { ReactNode } from 'react';

export function HomeTasksSection(): ReactNode {
  return null;
}
