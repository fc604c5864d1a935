import {
  IconTile,
  ListRow,
  OptionSheet,
  type ColorName,
  type IconComponent,
  type SheetOption,
} from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { useAttemptWrite } from '../../common/useAttemptWrite';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconComponent;
  color: ColorName;
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Replaces the selected option's label in the row. */
  valueText?: string;
  searchLabel?: string;
  footer?: ReactNode;
  /** A failure is shown to the user. */
  saveValue: (value: Value) => void;
}

export function ChoiceRow<Value extends string | number>({
  icon,
  color,
  valueText,
  saveValue,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
  const attemptWrite = useAttemptWrite();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} color={color} />}
        subtitle={valueText ?? options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        onSelect={(selectedValue) => attemptWrite(() => saveValue(selectedValue))}
      />
    </>
  );
}
