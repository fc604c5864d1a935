import { usePlatformServices } from '@daykeep/core/platform';
import { Banner } from '@daykeep/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactNode } from 'react';

/** Shown while the notification permission is denied. */
export function PermissionBanner(): ReactNode {
  const { notificationScheduler, appLifecycle } = usePlatformServices();
  const [isDenied, setDenied] = useState(false);

  useEffect(() => {
    async function readPermission(): Promise<void> {
      setDenied((await notificationScheduler.getPermission()) === 'denied');
    }
    void readPermission();
    // The system's prompt and its settings both take the app out of the active state.
    return appLifecycle.subscribe(readPermission);
  }, [appLifecycle, notificationScheduler]);

  if (!isDenied) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="Reminders show in Daykeep, but your phone won’t alert you."
      action={{ label: 'Open settings', onPress: () => notificationScheduler.openSystemSettings() }}
    />
  );
}
