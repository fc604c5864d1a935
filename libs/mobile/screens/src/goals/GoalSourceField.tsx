import type { GoalSource } from '@daykeep/domain/goals';
import { useAppSelector, useRecord } from '@daykeep/state/app';
import { selectOpenAccounts } from '@daykeep/state/finance';
import { selectActiveProjects } from '@daykeep/state/tasks';
import { Field, ListRow, OptionSheet, RowGroup } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

const SOURCE_TEXTS = {
  account: {
    title: 'Account',
    hint: 'Progress is the account’s balance.',
    emptyHint: 'Add an account in Finance first.',
  },
  project: {
    title: 'Project',
    hint: 'The goal is reached when all of the project’s tasks are done.',
    emptyHint: 'Add a project in Tasks first.',
  },
};

interface GoalSourceFieldProps {
  type: GoalSource['type'];
  value: string | null;
  error: string | undefined;
  onChange: (sourceId: string) => void;
}

export function GoalSourceField({ type, value, error, onChange }: GoalSourceFieldProps): ReactNode {
  const accounts = useAppSelector(selectOpenAccounts);
  const projects = useAppSelector(selectActiveProjects);
  const selectedSource = useRecord(type, value);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const sources = type === 'account' ? accounts : projects;
  const { title, hint, emptyHint } = SOURCE_TEXTS[type];

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  return (
    <Field
      hint={sources.length > 0 ? hint : emptyHint}
      error={sources.length > 0 ? error : error && emptyHint}
    >
      <RowGroup>
        <ListRow
          title={title}
          value={selectedSource?.name ?? 'Choose'}
          hasChevron
          isDisabled={sources.length === 0}
          onPress={openSheet}
        />
      </RowGroup>
      <OptionSheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        options={sources.map(({ id, name }) => ({ value: id, label: name }))}
        value={value ?? undefined}
        onSelect={onChange}
      />
    </Field>
  );
}
