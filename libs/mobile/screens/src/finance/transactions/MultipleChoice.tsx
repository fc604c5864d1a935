import { Chip, ChipGroup, Field } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface MultipleChoiceProps<Id> {
  label: string;
  options: readonly { id: Id; name: string }[];
  selectedIds: Id[] | undefined;
  onChange: (selectedIds: Id[]) => void;
}

export function MultipleChoice<Id>({
  label,
  options,
  selectedIds = [],
  onChange,
}: MultipleChoiceProps<Id>): ReactNode {
  if (options.length === 0) return null;
  return (
    <Field label={label}>
      <ChipGroup label={label}>
        {options.map(({ id, name }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={String(id)}
              role="checkbox"
              label={name}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
                )
              }
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
