import { deriveNoteTitle } from '@daykeep/domain/notes';
import { Button, IconButton, Inline, OptionSheet } from '@daykeep/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';

interface BodyPartPickerProps {
  bodyParts: string[];
  partIndex: number;
  onSelect: (partIndex: number) => void;
}

/** Moves between the parts of a note that is too long for one text input. */
export function BodyPartPicker({ bodyParts, partIndex, onSelect }: BodyPartPickerProps): ReactNode {
  const [isSheetVisible, setSheetVisible] = useState(false);
  // Built when the sheet opens, not on every keystroke.
  const [partTitles, setPartTitles] = useState<string[]>([]);

  function openSheet(): void {
    setPartTitles(bodyParts.map(deriveNoteTitle));
    setSheetVisible(true);
  }

  return (
    <Inline justify="space-between" gap="none">
      <IconButton
        icon={ChevronLeft}
        label="Previous part"
        isDisabled={partIndex === 0}
        onPress={() => onSelect(partIndex - 1)}
      />
      <Button
        label={`Part ${partIndex + 1} of ${bodyParts.length}`}
        variant="text"
        size="small"
        onPress={openSheet}
      />
      <IconButton
        icon={ChevronRight}
        label="Next part"
        isDisabled={partIndex === bodyParts.length - 1}
        onPress={() => onSelect(partIndex + 1)}
      />
      <OptionSheet
        title="Parts of this long note"
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        options={partTitles.map((description, index) => ({
          value: index,
          label: `Part ${index + 1}`,
          description,
        }))}
        value={partIndex}
        onSelect={onSelect}
      />
    </Inline>
  );
}
