import type { ExportScope } from '@daykeep/domain/exports';
import {
  Banner,
  Chip,
  ChipGroup,
  FieldError,
  RowGroup,
  ScrollBody,
  Section,
  SegmentedControl,
  Text,
} from '@daykeep/ui';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { DateTimeRow } from '../common/DateTimeRow';
import type { ExportForm } from './useExportForm';

const SCOPES = [
  { value: 'finance', label: 'Finance', icon: Wallet, iconColor: 'blue' },
  { value: 'tasks', label: 'Tasks', icon: SquareCheckBig, iconColor: 'teal' },
  { value: 'notes', label: 'Notes', icon: NotebookPen, iconColor: 'amber' },
] as const;

const SCOPE_DESCRIPTIONS: Record<ExportScope, string> = {
  finance: 'Transactions on these dates. A split has a row for each part.',
  tasks: 'Tasks created, due or done on these dates.',
  notes: 'Notes created or last edited on these dates.',
};

const PRESETS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'allTime', label: 'All time' },
  { value: 'custom', label: 'Custom' },
] as const;

const FORMATS = [
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

export function ExportsReport({ tabs, form }: { tabs: ReactNode; form: ExportForm }): ReactNode {
  const { choices, rangeError, updateChoices } = form;
  const { scope, preset, customRange, format } = choices;
  return (
    <ScrollBody>
      {tabs}
      <Section title="What">
        <ChipGroup label="What to export">
          {SCOPES.map(({ value, ...chipProps }) => (
            <Chip
              key={value}
              {...chipProps}
              isSelected={value === scope}
              onPress={() => updateChoices({ scope: value })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title="When">
        <ChipGroup label="Dates">
          {PRESETS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === preset}
              onPress={() => updateChoices({ preset: value })}
            />
          ))}
        </ChipGroup>
        {preset === 'custom' && (
          <RowGroup>
            <DateTimeRow
              title="First day"
              mode="date"
              value={customRange.startDate}
              onChange={(startDate) =>
                updateChoices({ customRange: { ...customRange, startDate } })
              }
            />
            <DateTimeRow
              title="Last day"
              mode="date"
              value={customRange.endDate}
              onChange={(endDate) => updateChoices({ customRange: { ...customRange, endDate } })}
            />
          </RowGroup>
        )}
        <FieldError message={rangeError} />
        <Text variant="caption" color="textMuted">
          {SCOPE_DESCRIPTIONS[scope]}
        </Text>
      </Section>
      <Section title="Format">
        <SegmentedControl
          label="Format"
          options={FORMATS}
          value={format}
          onChange={(value) => updateChoices({ format: value })}
        />
      </Section>
      <Banner message="An export isn’t encrypted, so anyone with the file can read it. Passwords and documents are never included." />
    </ScrollBody>
  );
}
