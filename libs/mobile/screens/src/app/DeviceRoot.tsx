import { usePlatformServices } from '@daykeep/core/platform';
import { useDeviceSettings } from '@daykeep/state/device';
import { UiProvider } from '@daykeep/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { EntryFlow } from '../entry/EntryFlow';
import { LockedBackHandler } from '../lock/LockedBackHandler';
import { LockGate } from '../lock/LockGate';
import { RootNavigator } from '../navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { useSystemColorScheme } from './useSystemColorScheme';

export function DeviceRoot(): ReactNode {
  const { nativeAppearance } = usePlatformServices();
  const { activeInstanceId, appearance } = useDeviceSettings();
  const [wasSetUpAtLaunch] = useState(activeInstanceId !== null);
  const systemScheme = useSystemColorScheme();

  useEffect(() => nativeAppearance.setColorScheme(appearance), [nativeAppearance, appearance]);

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
