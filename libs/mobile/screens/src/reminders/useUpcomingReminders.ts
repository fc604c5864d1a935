import { omitLaterRepeats, type Reminder } from '@daykeep/domain/reminders';
import { DAY_MS } from '@daykeep/domain/timeZones';
import { useAppSelector, useNow, useRuntime } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { selectTable } from '@daykeep/state/records';
import { listUpcomingReminders, REMINDER_RECORD_TYPES } from '@daykeep/state/reminders';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

const MAX_REMINDER_COUNT = 1000;
const REPEAT_HORIZON_MS = 7 * DAY_MS;

/** Earliest first. Null until the first search, which runs in slices, has finished. */
export function useUpcomingReminders(): Reminder[] | null {
  const { store } = useRuntime();
  const now = useNow();
  const locale = useAppSelector(selectLocale);
  const tables = useAppSelector(
    (state) => REMINDER_RECORD_TYPES.map((type) => selectTable(state, type)),
    shallowEqual,
  );
  const [reminders, setReminders] = useState<Reminder[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void listUpcomingReminders(store.getState(), now, MAX_REMINDER_COUNT).then((upcoming) => {
      if (isCurrent) setReminders(omitLaterRepeats(upcoming, now + REPEAT_HORIZON_MS));
    });
    return () => {
      isCurrent = false;
    };
  }, [store, now, locale, tables]);

  return reminders;
}
