import {
  assignColumn,
  getCell,
  type ColumnRole,
  type StatementMapping,
  type StatementTable,
} from '@daykeep/domain/import';
import {
  Button,
  ListRow,
  OptionSheet,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SwitchRow,
  Text,
} from '@daykeep/ui';
import { useState, type ReactNode } from 'react';

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  description: 'Description',
  memo: 'More detail',
  category: 'Category',
  account: 'Account name',
  status: 'Pending status',
  amount: 'Amount',
  direction: 'Debit or credit',
  debit: 'Money out',
  credit: 'Money in',
};
const SECTIONS: { title: string; roles: ColumnRole[] }[] = [
  { title: 'Transaction', roles: ['date', 'description', 'memo', 'category'] },
  { title: 'Amounts in one column', roles: ['amount', 'direction'] },
  { title: 'Or in two columns', roles: ['debit', 'credit'] },
  { title: 'Other', roles: ['account', 'status'] },
];
const UNUSED_LABEL = 'Not used';
const EXAMPLE_ROW_COUNT = 20;

interface ColumnsStepProps {
  table: StatementTable;
  initialMapping: StatementMapping;
  onCancel: () => void;
  onSave: (mapping: StatementMapping) => void;
}

export function ColumnsStep({
  table,
  initialMapping,
  onCancel,
  onSave,
}: ColumnsStepProps): ReactNode {
  const [mapping, setMapping] = useState(initialMapping);
  const [editedRole, setEditedRole] = useState<ColumnRole>('date');
  const [isSheetVisible, setSheetVisible] = useState(false);
  const exampleRows = table.rows.slice(0, EXAMPLE_ROW_COUNT);
  const options = (table.columnNames ?? []).map((name, index) => ({
    value: index,
    label: name || `Column ${index + 1}`,
    description: exampleRows.map((row) => getCell(row, index)).find(Boolean),
  }));

  function openSheet(role: ColumnRole): void {
    setEditedRole(role);
    setSheetVisible(true);
  }

  return (
    <Screen
      header={{ title: 'Columns', onCancel }}
      footer={<Button label="Use these columns" onPress={() => onSave(mapping)} />}
    >
      <ScrollBody>
        <Text variant="small" color="textMuted">
          Tell Daykeep what each column holds. The account remembers this for your next statement.
        </Text>
        {SECTIONS.map(({ title, roles }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {roles.map((role) => (
                <ListRow
                  key={role}
                  title={ROLE_LABELS[role]}
                  value={options[mapping.columns[role] ?? -1]?.label ?? UNUSED_LABEL}
                  hasChevron
                  onPress={() => openSheet(role)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <RowGroup>
          <SwitchRow
            title="Spending is positive"
            subtitle="As on many card statements"
            value={mapping.chargeSign === 'positive'}
            onChange={(isPositive) =>
              setMapping({ ...mapping, chargeSign: isPositive ? 'positive' : 'negative' })
            }
          />
        </RowGroup>
      </ScrollBody>
      <OptionSheet<number | null>
        title={ROLE_LABELS[editedRole]}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        options={[...options, { value: null, label: UNUSED_LABEL }]}
        value={mapping.columns[editedRole] ?? null}
        onSelect={(index) => setMapping(assignColumn(mapping, editedRole, index ?? undefined))}
      />
    </Screen>
  );
}
