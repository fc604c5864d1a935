import type { Task } from '@daykeep/domain/tasks';
import type { ColorName } from '@daykeep/ui';

export const PRIORITY_LABELS: Record<Task['priority'], string> = {
  low: 'Low',
  med: 'Medium',
  high: 'High',
};

export const PRIORITY_COLORS: Record<Task['priority'], ColorName> = {
  low: 'textMuted',
  med: 'amber',
  high: 'danger',
};

export const STATUS_OPTIONS: { value: Task['status']; label: string }[] = [
  { value: 'todo', label: 'To do' },
  { value: 'doing', label: 'Doing' },
  { value: 'done', label: 'Done' },
];
