import type { ReactNode } from 'react';

export function HomeScheduleSection(): ReactNode {
  return null;
}
