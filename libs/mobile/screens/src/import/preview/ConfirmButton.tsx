import { listOpenAmbiguities } from '@daykeep/domain/import';
import { formatCount } from '@daykeep/domain/text';
import type { ImportPlan, ImportPreview } from '@daykeep/state/import';
import { Button } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface ConfirmButtonProps {
  preview: ImportPreview;
  noun: string;
  hasAccount: boolean;
  isUpdating: boolean;
  onConfirm: (plan: ImportPlan) => void;
}

/** Returns what keeps the import from starting, or null. */
function getBlockedLabel({ plan, statement }: ImportPreview, hasAccount: boolean): string | null {
  if (plan.writes.length === 0) return 'Nothing to import';
  if (!statement) return null;
  if (!hasAccount && statement.items.some(({ accountName }) => !accountName))
    return 'Choose an account first';
  const questionCount = listOpenAmbiguities(statement).length;
  return questionCount > 0 ? `Answer ${formatCount(questionCount, 'question')} first` : null;
}

export function ConfirmButton({
  preview,
  noun,
  hasAccount,
  isUpdating,
  onConfirm,
}: ConfirmButtonProps): ReactNode {
  const blockedLabel = getBlockedLabel(preview, hasAccount);
  return (
    <Button
      label={blockedLabel ?? `Import ${formatCount(preview.plan.writes.length, noun)}`}
      isDisabled={blockedLabel !== null || isUpdating}
      isLoading={isUpdating}
      onPress={() => onConfirm(preview.plan)}
    />
  );
}
