import { useCallback } from 'react';
import type { ChoiceOptions } from './ConfirmDialog';
import { useDialogControls } from './ConfirmProvider';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Asks a yes-or-no question. The promise resolves after the dialog has hidden. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { requestChoice } = useDialogControls();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...options }) => {
      const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await requestChoice({ ...options, choices })) !== null;
    },
    [requestChoice],
  );
}

/** Offers several choices plus Cancel. Resolves to the chosen `value`, or null when cancelled. */
export function useChoice(): <Value extends string>(
  options: ChoiceOptions<Value>,
) => Promise<Value | null> {
  const { requestChoice } = useDialogControls();
  return useCallback(
    async (options) => {
      const result = await requestChoice(options);
      return options.choices.find(({ value }) => value === result)?.value ?? null;
    },
    [requestChoice],
  );
}
