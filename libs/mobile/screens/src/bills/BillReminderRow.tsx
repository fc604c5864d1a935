import { describeReminderOffset, MINUTES_PER_UNIT } from '@daykeep/domain/calendar';
import { Icon, ListRow, OptionSheet } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

function describeReminder(dayCount: number | null): string {
  return dayCount === null ? 'None' : describeReminderOffset(dayCount * MINUTES_PER_UNIT.day, true);
}

const OPTIONS = [null, 0, 1, 2, 3, 7].map((value) => ({ value, label: describeReminder(value) }));

interface BillReminderRowProps {
  /** Days before the due date. */
  value: number | null;
  onChange: (dayCount: number | null) => void;
}

export function BillReminderRow({ value, onChange }: BillReminderRowProps): ReactNode {
  const [isSheetVisible, setSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  return (
    <>
      <ListRow
        title="Reminder"
        leading={<Icon icon={Bell} color="textMuted" />}
        value={describeReminder(value)}
        hasChevron
        onPress={openSheet}
      />
      <OptionSheet
        title="Reminder"
        options={OPTIONS}
        value={value}
        onSelect={onChange}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
