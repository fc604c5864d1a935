import type { ReactElement } from 'react';
import type { PreviewHandle } from '../PreviewHandle';
import { CheckboxRow, SelectRow } from './controls';

interface DeviceSectionProps {
  handle: PreviewHandle;
  restartApp: () => void;
}

export function DeviceSection({ handle, restartApp }: DeviceSectionProps): ReactElement {
  const settings = handle.getSettings();
  const { appLifecycle, clipboard } = handle.services;
  return (
    <section>
      <h2>Device</h2>
      <CheckboxRow
        label="Offline"
        value={settings.isOffline}
        onChange={(isOffline) => handle.updateSettings({ isOffline })}
      />
      <CheckboxRow
        label="App in background"
        value={appLifecycle.getStatus() === 'background'}
        onChange={(isBackground) => appLifecycle.setStatus(isBackground ? 'background' : 'active')}
      />
      <CheckboxRow
        label="2× text (restarts the app)"
        value={settings.textScale === 2}
        onChange={(isLarge) => {
          handle.updateSettings({ textScale: isLarge ? 2 : 1 });
          restartApp();
        }}
      />
      <SelectRow
        label="Biometric prompt"
        value={settings.biometricOutcome}
        options={['succeeded', 'cancelled', 'unavailable']}
        onChange={(biometricOutcome) => handle.updateSettings({ biometricOutcome })}
      />
      <SelectRow
        label="Notification permission"
        value={settings.notificationPermission}
        options={['undetermined', 'granted', 'denied']}
        onChange={(notificationPermission) => handle.updateSettings({ notificationPermission })}
      />
      <label>
        Clipboard
        <output>{clipboard.getText() || 'empty'}</output>
      </label>
    </section>
  );
}
