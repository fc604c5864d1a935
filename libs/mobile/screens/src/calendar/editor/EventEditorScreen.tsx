import { createNewEventValues, toEventFormValues } from '@daykeep/domain/calendar';
import { toWallClock } from '@daykeep/domain/timeZones';
import { useRuntime } from '@daykeep/state/app';
import { selectEventTarget } from '@daykeep/state/calendar';
import { useMemo, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/RouteTable';
import { EventForm, type EventFormProps } from './EventForm';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const { database, store } = useRuntime();
  const { eventId, occurrenceStartAt, date } = route.params ?? {};

  // Not subscribed to the store: the form keeps the version that it opened.
  const formProps = useMemo((): EventFormProps | null => {
    const state = store.getState();
    if (!eventId) {
      const {
        now,
        today,
        locale: { timeZone },
      } = state.environment;
      return {
        target: null,
        timeZone,
        initialValues: createNewEventValues(date ?? today, toWallClock(now, timeZone)),
      };
    }
    const event = database.records.get('event', eventId);
    if (!event) return null;
    const target = selectEventTarget(state, event, occurrenceStartAt);
    return { target, timeZone: target.timeZone, initialValues: toEventFormValues(target) };
  }, [database, store, eventId, occurrenceStartAt, date]);

  if (!formProps) return <MissingRecordScreen />;
  return <EventForm key={`${eventId}/${occurrenceStartAt}`} {...formProps} />;
}
