import { useDeviceSettings } from '@daykeep/state/device';
import { UiProvider } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { EntryFlow } from '../entry/EntryFlow';
import { LockGate } from '../lock/LockGate';
import { RootNavigator } from '../navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';

export function DeviceRoot(): ReactNode {
  const { activeInstanceId, appearance } = useDeviceSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <UiProvider colorScheme={appearance === 'system' ? systemScheme : appearance}>
      {activeInstanceId ? (
        <LockGate>
          <RuntimeProvider key={activeInstanceId} instanceId={activeInstanceId}>
            <RootNavigator />
          </RuntimeProvider>
        </LockGate>
      ) : (
        <EntryFlow />
      )}
    </UiProvider>
  );
}
