import { Button, FieldError, Sheet } from '@daykeep/ui';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getWriteErrorMessage } from '../../common/useAttemptWrite';

export interface CreationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (id: string) => void;
}

interface FormProps<Values extends FieldValues, Output> {
  /** The kind of record, as in "New account". */
  noun: string;
  form: UseFormReturn<Values, unknown, Output>;
  createRecord: (output: Output) => { id: string };
  renderFields: (submit: () => void) => ReactNode;
}

/** Creates a record without leaving an editor. Closing it keeps the draft for the next opening. */
export function CreationSheet<Values extends FieldValues, Output>({
  noun,
  form,
  createRecord,
  renderFields,
  onCreated,
  ...sheetProps
}: CreationSheetProps & FormProps<Values, Output>): ReactNode {
  // A snackbar would be hidden behind the sheet.
  const [writeError, setWriteError] = useState<string | null>(null);
  const hasCreated = useRef(false);

  const submit = form.handleSubmit((output) => {
    if (hasCreated.current) return;
    try {
      onCreated(createRecord(output).id);
    } catch (error) {
      setWriteError(getWriteErrorMessage(error));
      return;
    }
    hasCreated.current = true;
    sheetProps.onClose();
  });

  function handleHidden(): void {
    if (hasCreated.current) form.reset();
    hasCreated.current = false;
    setWriteError(null);
  }

  return (
    <Sheet
      {...sheetProps}
      title={`New ${noun}`}
      onHidden={handleHidden}
      footer={<Button label={`Add ${noun}`} onPress={submit} />}
    >
      {renderFields(() => void submit())}
      <FieldError message={writeError} />
    </Sheet>
  );
}
