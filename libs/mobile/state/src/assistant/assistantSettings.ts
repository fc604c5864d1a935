import type { Device } from '@daykeep/core/device';
import { StoredValue } from '@daykeep/core/storage';
import { useNow } from '../app';
import { useDevice, useStoredValue } from '../device';
import { memoizeByIdentity } from '../records';

export interface AssistantSettings {
  isEnabled: boolean;
  /** The user has been told what a request holds and has agreed to send it. */
  hasConsent: boolean;
  /** As of the last reply. `resetsAt` is an ISO time. */
  quota: { remainingRequestCount: number; resetsAt: string } | null;
}

export const getAssistantSettings = memoizeByIdentity(
  ({ storage }: Device) =>
    new StoredValue<AssistantSettings>(storage, 'assistantSettings', {
      isEnabled: true,
      hasConsent: false,
      quota: null,
    }),
);

export function useAssistantSettings(): AssistantSettings {
  return useStoredValue(getAssistantSettings(useDevice().device));
}

/** Null until the server has reported a count for the current day. */
export function useRemainingRequestCount(): number | null {
  const { quota } = useAssistantSettings();
  const now = useNow();
  return quota && Date.parse(quota.resetsAt) > now ? quota.remainingRequestCount : null;
}
