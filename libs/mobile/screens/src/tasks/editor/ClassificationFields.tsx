import type { TaskDraft } from '@daykeep/domain/tasks';
import { Field, SegmentedControl } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PRIORITY_LABELS, STATUS_OPTIONS } from '../taskLabels';

const PRIORITY_OPTIONS = (['low', 'med', 'high'] as const).map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}));

/** A task's priority and status. */
export function ClassificationFields(): ReactNode {
  const { control } = useFormContext<TaskDraft>();
  const priority = useController({ control, name: 'priority' }).field;
  const status = useController({ control, name: 'status' }).field;
  return (
    <>
      <Field label="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <Field label="Status">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
    </>
  );
}
