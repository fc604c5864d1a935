import type { ReactNode } from 'react';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Stack gap="sm">
      {label ? (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
