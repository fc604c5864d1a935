import { omitLaterRepeats, type Reminder } from '@daykeep/domain/reminders';
import { DAY_MS } from '@daykeep/domain/timeZones';
import { useAppSelector, useNow, useRuntime } from '@daykeep/state/app';
import { selectLocale } from '@daykeep/state/environment';
import { selectTable } from '@daykeep/state/records';
import { listUpcomingReminders, REMINDER_RECORD_TYPES } from '@daykeep/state/reminders';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

/** Several screens of rows. The rest are searched for only if the user scrolls to them. */
const FIRST_PAGE_COUNT = 50;
const MAX_REMINDER_COUNT = 1000;
const REPEAT_HORIZON_MS = 7 * DAY_MS;

interface UpcomingReminders {
  /** Earliest first. Null until the first search, which runs in slices, has finished. */
  reminders: Reminder[] | null;
  loadRemaining: () => void;
}

export function useUpcomingReminders(): UpcomingReminders {
  const { store } = useRuntime();
  const now = useNow();
  const locale = useAppSelector(selectLocale);
  const tables = useAppSelector(
    (state) => REMINDER_RECORD_TYPES.map((type) => selectTable(state, type)),
    shallowEqual,
  );
  const [reminders, setReminders] = useState<Reminder[] | null>(null);
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_COUNT);

  useEffect(() => {
    let isCurrent = true;
    void listUpcomingReminders(store.getState(), now, maxCount).then((upcoming) => {
      if (isCurrent) setReminders(omitLaterRepeats(upcoming, now + REPEAT_HORIZON_MS));
    });
    return () => {
      isCurrent = false;
    };
  }, [store, now, locale, tables, maxCount]);

  return { reminders, loadRemaining: () => setMaxCount(MAX_REMINDER_COUNT) };
}
