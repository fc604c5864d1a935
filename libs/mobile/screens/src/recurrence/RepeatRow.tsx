import { describeRepeatEnd, describeRepeatRule, moveRepeatRule } from '@daykeep/domain/recurrence';
import { useFormatter } from '@daykeep/state/app';
import { Icon, ListRow } from '@daykeep/ui';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { RepeatSheet } from './RepeatSheet';

interface RepeatRowProps {
  /** An RRULE value, or null for no repeat. */
  value: string | null;
  /** The local date of the first occurrence. When it changes, `onChange` gets the adapted rule. */
  startDate: string;
  onChange: (rule: string | null) => void;
  /** Leaves out "Never", so that `onChange` is not called with null. */
  isRequired?: boolean;
}

/** An editor's row for a repeat rule. */
export function RepeatRow({ value, startDate, onChange, isRequired }: RepeatRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const previousStartDate = useRef(startDate);

  useEffect(() => {
    const movedRule = value && moveRepeatRule(value, previousStartDate.current, startDate);
    previousStartDate.current = startDate;
    if (movedRule !== value) onChange(movedRule);
  }, [value, startDate, onChange]);

  function openSheet(): void {
    Keyboard.dismiss();
    setOpenCount(openCount + 1);
    setSheetVisible(true);
  }

  const endText = value && describeRepeatEnd(value, (date) => formatDate(date, 'dayMonthYear'));
  const ruleText = value ? describeRepeatRule(value, startDate) : 'Never';
  return (
    <>
      <ListRow
        title="Repeat"
        leading={<Icon icon={Repeat} color="textMuted" />}
        value={endText ? `${ruleText}, ${endText}` : ruleText}
        hasChevron
        onPress={openSheet}
      />
      <RepeatSheet
        key={openCount}
        rule={value}
        startDate={startDate}
        isRequired={isRequired}
        isVisible={isSheetVisible}
        onChange={onChange}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
