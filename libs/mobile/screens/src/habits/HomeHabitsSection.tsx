import type { ReactNode } from 'react';

export function HomeHabitsSection(): ReactNode {
  return null;
}
