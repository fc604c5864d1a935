import { usePlatformServices } from '@daykeep/core/platform';
import { ALL_DAY_REMINDER_TIME, describeReminderOffset } from '@daykeep/domain/calendar';
import { formatCount } from '@daykeep/domain/text';
import { useFormatter } from '@daykeep/state/app';
import { Button, Chip, ChipGroup, Icon, ListRow, Sheet, Text } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CustomOffsetFields, useCustomOffset } from './CustomOffsetFields';

const TIMED_OFFSETS_MIN = [0, 5, 10, 15, 30, 60, 120, 1440, 10_080];
const ALL_DAY_OFFSETS_MIN = [0, 1440, 2880, 10_080];

interface ReminderOffsetsRowProps {
  /** Minutes before the start or the due time. */
  value: readonly number[];
  onChange: (offsetsMin: number[]) => void;
  /** For something without a time of day, whose offsets count back from `ALL_DAY_REMINDER_TIME`. */
  isAllDay?: boolean;
}

function sortOffsets(offsetsMin: number[]): number[] {
  return [...new Set(offsetsMin)].sort((left, right) => left - right);
}

/** An editor's row for reminders. Adding the first one asks for the notification permission. */
export function ReminderOffsetsRow({
  value,
  onChange,
  isAllDay = false,
}: ReminderOffsetsRowProps): ReactNode {
  const { notificationScheduler } = usePlatformServices();
  const { formatTime } = useFormatter();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const customOffset = useCustomOffset();
  const offeredOffsets = sortOffsets([
    ...(isAllDay ? ALL_DAY_OFFSETS_MIN : TIMED_OFFSETS_MIN),
    ...value,
  ]);
  const descriptions = value.map((offsetMin) => describeReminderOffset(offsetMin, isAllDay));

  async function requestPermissionOnce(): Promise<void> {
    const permission = await notificationScheduler.getPermission();
    if (permission === 'undetermined') await notificationScheduler.requestPermission();
  }

  function addOffset(offsetMin: number): void {
    onChange(sortOffsets([...value, offsetMin]));
    // The reminder is kept either way, and the Reminders list reports a missing permission.
    if (value.length === 0) requestPermissionOnce().catch(() => undefined);
  }

  function toggleOffset(offsetMin: number): void {
    if (value.includes(offsetMin)) onChange(value.filter((other) => other !== offsetMin));
    else addOffset(offsetMin);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    customOffset.setDraft(null);
    setSheetVisible(true);
  }

  function submitSheet(): void {
    const hasCustomAmount = Boolean(customOffset.draft?.amountText);
    if (!hasCustomAmount || customOffset.submit(addOffset)) setSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title="Reminders"
        leading={<Icon icon={Bell} color="textMuted" />}
        value={
          value.length > 2
            ? formatCount(value.length, 'reminder')
            : descriptions.join(', ') || 'None'
        }
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        title="Reminders"
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        footer={<Button label="Done" onPress={submitSheet} />}
      >
        {/* First, so that the keyboard leaves the focused field in view. */}
        <CustomOffsetFields customOffset={customOffset} onAdd={addOffset} />
        <Text variant="small" color="textMuted">
          Choose as many as you like.
          {isAllDay && ` They count back from ${formatTime(ALL_DAY_REMINDER_TIME)}.`}
        </Text>
        <ChipGroup label="Reminders">
          {offeredOffsets.map((offsetMin) => (
            <Chip
              key={offsetMin}
              role="checkbox"
              label={describeReminderOffset(offsetMin, isAllDay)}
              isSelected={value.includes(offsetMin)}
              onPress={() => toggleOffset(offsetMin)}
            />
          ))}
          {!customOffset.draft && (
            <Chip
              label="Custom"
              icon={Plus}
              onPress={() => customOffset.setDraft({ amountText: '', unit: 'minute' })}
            />
          )}
        </ChipGroup>
      </Sheet>
    </>
  );
}
