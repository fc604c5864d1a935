import { MINUTES_PER_UNIT, reminderOffsetSchema, type OffsetUnit } from '@daykeep/domain/calendar';
import { Button, SegmentedControl, Stack, TextField } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';

const UNIT_OPTIONS = [
  { value: 'minute', label: 'Minutes' },
  { value: 'hour', label: 'Hours' },
  { value: 'day', label: 'Days' },
] as const;

interface OffsetDraft {
  amountText: string;
  unit: OffsetUnit;
  error?: string;
}

interface CustomOffset {
  /** Null while the fields are hidden. */
  draft: OffsetDraft | null;
  setDraft: (draft: OffsetDraft | null) => void;
  /** Returns whether the draft was valid. */
  submit: (onValid: (offsetMin: number) => void) => boolean;
}

/** Holds the draft outside the sheet, whose children unmount while the app is locked. */
export function useCustomOffset(): CustomOffset {
  const [draft, setDraft] = useState<OffsetDraft | null>(null);

  function submit(onValid: (offsetMin: number) => void): boolean {
    if (!draft) return false;
    const amount = draft.amountText.trim() ? Number(draft.amountText) : NaN;
    const result = reminderOffsetSchema.safeParse(amount * MINUTES_PER_UNIT[draft.unit]);
    setDraft(result.success ? null : { ...draft, error: result.error.issues[0]?.message });
    if (result.success) onValid(result.data);
    return result.success;
  }

  return { draft, setDraft, submit };
}

interface CustomOffsetFieldsProps {
  customOffset: CustomOffset;
  onAdd: (offsetMin: number) => void;
}

export function CustomOffsetFields({ customOffset, onAdd }: CustomOffsetFieldsProps): ReactNode {
  const { draft, setDraft, submit } = customOffset;
  if (!draft) return null;
  const { amountText, unit, error } = draft;
  return (
    <Stack>
      <TextField
        label="How long before"
        inputMode="numeric"
        autoFocus
        maxLength={6}
        value={amountText}
        error={error}
        onChangeText={(text) => setDraft({ amountText: text, unit })}
        onSubmitEditing={() => submit(onAdd)}
      />
      <SegmentedControl<OffsetUnit>
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(selectedUnit) => setDraft({ amountText, unit: selectedUnit })}
      />
      <Button label="Add reminder" variant="secondary" onPress={() => submit(onAdd)} />
    </Stack>
  );
}
