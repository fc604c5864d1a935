import { moveEventStart, type EventTimes } from '@daykeep/domain/calendar';
import { toInstantMs } from '@daykeep/domain/timeZones';
import { useAppSelector } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { Field, RowGroup, SwitchRow } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { WallClockRow } from './WallClockRow';

interface EventTimeFieldsProps {
  value: EventTimes;
  timeZone: string;
  error: string | undefined;
  onChange: (times: EventTimes) => void;
}

export function EventTimeFields({
  value,
  timeZone,
  error,
  onChange,
}: EventTimeFieldsProps): ReactNode {
  const phoneTimeZone = useAppSelector(selectLocale).timeZone;
  const { allDay, start, end } = value;
  const isOtherZone = !allDay && toInstantMs(start, timeZone) !== toInstantMs(start, phoneTimeZone);
  const zoneName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return (
    <Field
      error={error}
      hint={
        isOtherZone ? `This event repeats in ${zoneName} time, which is shown here.` : undefined
      }
    >
      <RowGroup>
        <SwitchRow
          title="All day"
          value={allDay}
          onChange={(isAllDay) => onChange({ ...value, allDay: isAllDay })}
        />
        <WallClockRow
          title="Starts"
          name="Start"
          value={start}
          hasTime={!allDay}
          onChange={(nextStart) => onChange(moveEventStart(value, nextStart))}
        />
        <WallClockRow
          title="Ends"
          name="End"
          value={end}
          hasTime={!allDay}
          isInvalid={Boolean(error)}
          onChange={(nextEnd) => onChange({ ...value, end: nextEnd })}
        />
      </RowGroup>
    </Field>
  );
}
