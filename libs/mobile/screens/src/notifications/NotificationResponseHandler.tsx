import { parseReminderId, type ReminderTarget } from '@daykeep/domain/reminders';
import { useRuntime } from '@daykeep/state/app';
import { applyReminderResponse } from '@daykeep/state/reminders';
import { useEffect, useState, type ReactNode } from 'react';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useLock } from '../lock/LockContext';
import { useAppNavigation, type AppNavigation } from '../navigation/hooks';
import { openNotificationSource } from './notificationSources';

/** Applies the actions of system notifications at once, and opens a tapped one after unlock. */
export function NotificationResponseHandler(): ReactNode {
  const navigation = useAppNavigation();
  const { services, database } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const { isLocked } = useLock();
  const [tappedTarget, setTappedTarget] = useState<ReminderTarget | null>(null);

  useEffect(
    () =>
      services.notificationScheduler.subscribe((response) => {
        attemptWrite(() => applyReminderResponse(database, response, services.clock.now()));
        if (response.action === 'open') setTappedTarget(parseReminderId(response.notification.id));
      }),
    [attemptWrite, database, services],
  );

  useEffect(() => {
    if (isLocked || !tappedTarget) return;
    setTappedTarget(null);
    // `navigate` would reuse an editor that is already open for another record.
    const pushingNavigation = { ...navigation, navigate: navigation.push } as AppNavigation;
    openNotificationSource(pushingNavigation, tappedTarget);
  }, [isLocked, navigation, tappedTarget]);

  return null;
}
