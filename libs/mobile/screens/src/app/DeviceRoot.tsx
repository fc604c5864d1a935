import { useDeviceSettings } from '@daykeep/state/device';
import { UiProvider } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { EntryFlow } from '../entry/EntryFlow';
import { LockedBackHandler } from '../lock/LockedBackHandler';
import { LockGate } from '../lock/LockGate';
import { RootNavigator } from '../navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';

export function DeviceRoot(): ReactNode {
  const { activeInstanceId, appearance } = useDeviceSettings();
  const [wasSetUpAtLaunch] = useState(activeInstanceId !== null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <UiProvider colorScheme={appearance === 'system' ? systemScheme : appearance}>
      {activeInstanceId ? (
        <LockGate isInitiallyLocked={wasSetUpAtLaunch}>
          <RuntimeProvider key={activeInstanceId} instanceId={activeInstanceId}>
            <RootNavigator />
            <LockedBackHandler />
          </RuntimeProvider>
        </LockGate>
      ) : (
        <EntryFlow />
      )}
    </UiProvider>
  );
}
