import {
  ratePasswordStrength,
  type PasswordFields,
  type passwordFieldsSchema,
} from '@daykeep/domain/passwords';
import { ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { STRENGTH_STYLES } from '../strengthStyles';

interface StrengthMeterProps {
  password: string;
  relatedText?: string;
}

export function StrengthMeter({ password, relatedText }: StrengthMeterProps): ReactNode {
  if (password === '') return null;
  const { label, color, progress } = STRENGTH_STYLES[ratePasswordStrength(password, relatedText)];
  return (
    <Stack gap="xs">
      <ProgressBar label="Strength" progress={progress} color={color} height={4} />
      <Text variant="caption" weight="medium" color={color}>
        {label}
      </Text>
    </Stack>
  );
}

interface FormStrengthMeterProps {
  control: Control<z.input<typeof passwordFieldsSchema>, unknown, PasswordFields>;
}

/** Watches the fields itself, so that a keystroke does not render the whole form. */
export function FormStrengthMeter({ control }: FormStrengthMeterProps): ReactNode {
  const [title, username, password = ''] = useWatch({
    control,
    name: ['title', 'username', 'password'],
  });
  return <StrengthMeter password={password} relatedText={`${title} ${username}`} />;
}
