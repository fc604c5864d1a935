import { addLocalDays } from '@daykeep/domain/dates';
import type { RepeatEnd } from '@daykeep/domain/recurrence';
import { Field, RowGroup, SegmentedControl, TextField } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { DateTimeRow } from '../common/DateTimeRow';

const END_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After' },
] as const;

const DEFAULT_DAY_COUNT = 91;
const DEFAULT_COUNT = 10;

interface RepeatEndFieldsProps {
  end: RepeatEnd;
  startDate: string;
  error: string | null;
  onChange: (end: RepeatEnd) => void;
}

export function RepeatEndFields({
  end,
  startDate,
  error,
  onChange,
}: RepeatEndFieldsProps): ReactNode {
  const defaultEnds: Record<RepeatEnd['kind'], RepeatEnd> = {
    never: { kind: 'never' },
    until: { kind: 'until', date: addLocalDays(startDate, DEFAULT_DAY_COUNT) },
    count: { kind: 'count', count: DEFAULT_COUNT },
  };
  return (
    <Field label="Ends" error={end.kind === 'until' ? error : null}>
      <SegmentedControl
        label="Ends"
        options={END_OPTIONS}
        value={end.kind}
        onChange={(kind) => kind !== end.kind && onChange(defaultEnds[kind])}
      />
      {end.kind === 'until' && (
        <RowGroup>
          <DateTimeRow
            title="Last date"
            mode="date"
            value={end.date}
            onChange={(date) => onChange({ kind: 'until', date })}
          />
        </RowGroup>
      )}
      {end.kind === 'count' && (
        <TextField
          label="Number of times"
          inputMode="numeric"
          selectTextOnFocus
          value={Number.isNaN(end.count) ? '' : String(end.count)}
          maxLength={4}
          onChangeText={(text) => onChange({ kind: 'count', count: Number.parseInt(text, 10) })}
          error={error}
        />
      )}
    </Field>
  );
}
