import type { PasswordStrength } from '@daykeep/domain/passwords';
import type { ColorName } from '@daykeep/ui';

export const STRENGTH_STYLES: Record<
  PasswordStrength,
  { label: string; color: ColorName; progress: number }
> = {
  weak: { label: 'Weak password', color: 'danger', progress: 0.25 },
  fair: { label: 'Fair password', color: 'warning', progress: 0.6 },
  strong: { label: 'Strong password', color: 'success', progress: 1 },
};
