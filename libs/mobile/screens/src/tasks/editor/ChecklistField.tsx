import { usePlatformServices } from '@daykeep/core/platform';
import { MAX_STEP_COUNT, type TaskDraft } from '@daykeep/domain/tasks';
import {
  Checkbox,
  Field,
  FieldError,
  Icon,
  IconButton,
  Inline,
  ListRow,
  PlainInput,
  RowGroup,
  sizes,
  spacing,
} from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

export function ChecklistField(): ReactNode {
  const { crypto } = usePlatformServices();
  const { control } = useFormContext<TaskDraft>();
  const { fields, insert, remove } = useFieldArray({ control, name: 'checklist' });
  const isFull = fields.length >= MAX_STEP_COUNT;

  function insertStep(index: number): void {
    if (isFull) return;
    const step = { id: crypto.createUuid(), title: '', isDone: false };
    insert(index, step, { focusName: `checklist.${index}.title` });
  }

  return (
    <Field label="Steps">
      <RowGroup>
        {fields.map((field, index) => (
          <StepRow
            key={field.id}
            index={index}
            onInsertNext={() => insertStep(index + 1)}
            onRemove={() => remove(index)}
          />
        ))}
        {!isFull && (
          <ListRow
            title="Add a step"
            titleColor="accent"
            leading={<Icon icon={Plus} color="accent" />}
            onPress={() => insertStep(fields.length)}
          />
        )}
      </RowGroup>
    </Field>
  );
}

interface StepRowProps {
  index: number;
  onInsertNext: () => void;
  onRemove: () => void;
}

function StepRow({ index, onInsertNext, onRemove }: StepRowProps): ReactNode {
  const { haptics } = usePlatformServices();
  const { control } = useFormContext<TaskDraft>();
  const title = useController({ control, name: `checklist.${index}.title` });
  const isDone = useController({ control, name: `checklist.${index}.isDone` }).field;
  const label = `Step ${index + 1}`;
  const error = title.fieldState.error?.message;

  function setDone(isChecked: boolean): void {
    haptics.trigger('selection');
    isDone.onChange(isChecked);
  }

  return (
    <View>
      <Inline gap="xs" style={styles.row}>
        <Checkbox
          label={title.field.value || label}
          isChecked={isDone.value}
          onChange={setDone}
          size={20}
        />
        <PlainInput
          ref={title.field.ref}
          aria-label={label}
          placeholder="Step"
          value={title.field.value}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={title.field.onChange}
          onBlur={title.field.onBlur}
          onSubmitEditing={title.field.value ? onInsertNext : Keyboard.dismiss}
          style={[styles.input, isDone.value && styles.done]}
        />
        <IconButton
          icon={X}
          color="textMuted"
          label={`Remove step ${index + 1}`}
          onPress={onRemove}
        />
      </Inline>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 2 },
  input: { flex: 1, minHeight: sizes.field },
  done: { textDecorationLine: 'line-through' },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
