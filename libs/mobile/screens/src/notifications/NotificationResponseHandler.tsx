import type { ReactNode } from 'react';

export function NotificationResponseHandler(): ReactNode {
  return null;
}
