import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';

const REFRESH_INTERVAL_MS = 500;

/** The app runs in an iframe, so that its modals and window dimensions are the phone's. */
export function PreviewPage(): ReactElement {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);

  // The fakes emit no change events, so the panel polls them.
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const handle = frame?.contentWindow?.daykeep;
  const restartApp = async (): Promise<void> => {
    await handle?.flushStorage();
    frame?.contentWindow?.location.reload();
  };

  return (
    <main>
      <div className="phone">
        <iframe ref={setFrame} title="Daykeep" src={`./app.html${location.search}`} />
      </div>
      <aside aria-label="Preview controls" onClick={refresh} onChange={refresh}>
        <h1>Daykeep preview</h1>
        <MailSection />
        {handle && (
          <>
            <DeviceSection handle={handle} restartApp={restartApp} />
            <ClockSection clock={handle.services.clock} />
            <NotificationSection scheduler={handle.services.notificationScheduler} />
            <DataSection handle={handle} restartApp={restartApp} />
          </>
        )}
      </aside>
    </main>
  );
}
