import { ratePasswordStrength } from '@daykeep/domain/passwords';
import { ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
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
