import type { ReactElement } from 'react';
import type { FakeNotificationScheduler } from '../../fakes/FakeNotificationScheduler';
import { formatDateTime } from './formatDateTime';

const ACTION_LABELS = { open: 'Open', done: 'Done', snooze: 'Snooze' };

interface NotificationSectionProps {
  scheduler: FakeNotificationScheduler;
}

export function NotificationSection({ scheduler }: NotificationSectionProps): ReactElement {
  const notifications = [...scheduler.getDelivered(), ...scheduler.getScheduled()];
  return (
    <section>
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None scheduled.</p>}
      <ul>
        {notifications.map(({ id, title, fireAt, actions }) => (
          <li key={id}>
            <strong>{title}</strong>
            <p>{formatDateTime(fireAt)}</p>
            <div className="buttons">
              {['open' as const, ...actions].map((action) => (
                <button key={action} onClick={() => scheduler.respond(id, action)}>
                  {ACTION_LABELS[action]}
                </button>
              ))}
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
