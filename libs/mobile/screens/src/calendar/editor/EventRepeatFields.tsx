import type { EventFormValues, EventTarget } from '@daykeep/domain/calendar';
import { Field, Icon, ListRow, RowGroup } from '@daykeep/ui';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/hooks';
import { RepeatRow } from '../../recurrence/RepeatRow';
import { ReminderOffsetsRow } from '../../reminders/ReminderOffsetsRow';

interface EventRepeatFieldsProps {
  control: Control<EventFormValues>;
  target: EventTarget | null;
  onRuleChange: () => void;
}

/** The repeat and reminder rows. A replaced occurrence has no rule and links to its series. */
export function EventRepeatFields({
  control,
  target,
  onRuleChange,
}: EventRepeatFieldsProps): ReactNode {
  const navigation = useAppNavigation();
  const { allDay, start } = useWatch({ control, name: 'times' });
  const rule = useController({ control, name: 'repeatRule' });
  const offsets = useController({ control, name: 'reminderOffsetsMin' });
  const replacedOccurrence = target?.occurrence.event.occurrence;

  function changeRule(repeatRule: string | null): void {
    rule.field.onChange(repeatRule);
    onRuleChange();
  }

  return (
    <Field error={rule.fieldState.error?.message}>
      <RowGroup>
        {!replacedOccurrence && (
          <RepeatRow value={rule.field.value} startDate={start.date} onChange={changeRule} />
        )}
        {replacedOccurrence && target.series && (
          <ListRow
            title="Edit the series"
            subtitle="This event was changed on its own."
            leading={<Icon icon={Repeat} color="textMuted" />}
            hasChevron
            onPress={() =>
              navigation.replace('EventEditor', { eventId: replacedOccurrence.seriesId })
            }
          />
        )}
        <ReminderOffsetsRow
          value={offsets.field.value}
          isAllDay={allDay}
          onChange={offsets.field.onChange}
        />
      </RowGroup>
    </Field>
  );
}
