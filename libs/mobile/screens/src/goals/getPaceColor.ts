import type { GoalPace } from '@daykeep/domain/goals';
import type { ColorName } from '@daykeep/ui';

export function getPaceColor({ status }: GoalPace): ColorName {
  if (status === 'reached') return 'success';
  return status === 'behind' || status === 'overdue' ? 'warning' : 'textMuted';
}
