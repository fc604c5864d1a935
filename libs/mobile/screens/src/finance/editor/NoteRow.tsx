import { resolveCategory, type Transaction } from '@daykeep/domain/finance';
import { useAppSelector, useRuntime } from '@daykeep/state/app';
import {
  findLatestWithNote,
  findNoteSuggestions,
  getSuggestedValues,
  selectSearchContext,
} from '@daykeep/state/finance';
import { Button, Icon, ListRow, RowGroup, Section, Sheet, type ListRowProps } from '@daykeep/ui';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { FormTextField } from '../../common/FormTextField';
import { CategoryIcon } from '../parts/CategoryIcon';
import { changeFormValues, type TransactionForm } from './useTransactionForm';

interface NoteRowProps {
  form: TransactionForm;
  isNew: boolean;
  Row: ComponentType<ListRowProps>;
}

export function NoteRow({ form, isNew, Row }: NoteRowProps): ReactNode {
  const { store } = useRuntime();
  const note = useWatch({ control: form.control, name: 'note' });
  const [isSheetVisible, setSheetVisible] = useState(false);

  function applySuggestion(earlier: Transaction): void {
    changeFormValues(form, {
      ...getSuggestedValues(store.getState(), earlier),
      note: earlier.note ?? '',
    });
    setSheetVisible(false);
  }

  /** A note typed in full also fills in a new transaction, but overrides no choice already made. */
  function finishNote(): void {
    const { type, categoryId, accountId } = form.getValues();
    const state = store.getState();
    const earlier =
      isNew && categoryId === null ? findLatestWithNote(state, note, type) : undefined;
    const hasChosenAccount = accountId !== form.formState.defaultValues?.accountId;
    if (earlier && type !== 'transfer') {
      changeFormValues(form, {
        ...getSuggestedValues(state, earlier),
        ...(hasChosenAccount && { accountId }),
      });
    }
    setSheetVisible(false);
  }

  return (
    <>
      <Row
        title="Note"
        leading={<Icon icon={TextAlignStart} color="textMuted" />}
        value={note.trim() || 'None'}
        hasChevron
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        title="Note"
        isVisible={isSheetVisible}
        onClose={finishNote}
        footer={<Button label="Done" onPress={finishNote} />}
      >
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          isLabelHidden
          placeholder="What was it for?"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={finishNote}
        />
        <NoteSuggestions form={form} onSelect={applySuggestion} />
      </Sheet>
    </>
  );
}

function NoteSuggestions({
  form,
  onSelect,
}: {
  form: TransactionForm;
  onSelect: (earlier: Transaction) => void;
}): ReactNode {
  const [note, type] = useWatch({ control: form.control, name: ['note', 'type'] });
  const { accounts, categoryIndex } = useAppSelector(selectSearchContext);
  const suggestions = useAppSelector(
    (state) => findNoteSuggestions(state, note, type),
    shallowEqual,
  );
  if (suggestions.length === 0) return null;
  return (
    <Section title="Used before">
      <RowGroup>
        {suggestions.map((earlier) => {
          const category = resolveCategory(categoryIndex, earlier.categoryId);
          const account = accounts.find(({ id }) => id === earlier.accountId);
          return (
            <ListRow
              key={earlier.id}
              title={earlier.note}
              subtitle={[category?.name, account?.name].filter(Boolean).join(' · ')}
              leading={<CategoryIcon category={category} />}
              onPress={() => onSelect(earlier)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
