import { eraseDevice, openDevice, type Device } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { DeviceContext } from '@daykeep/state/device';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { DeviceRoot } from './DeviceRoot';

type StartState =
  | { stage: 'opening' | 'erasing' }
  | { stage: 'open'; device: Device }
  | { stage: 'failed'; error: unknown };

/** Opens the device store, and opens it anew after an erase. */
export function AppRoot(): ReactNode {
  const services = usePlatformServices();
  const [state, setState] = useState<StartState>({ stage: 'opening' });

  useEffect(() => {
    const handleError = (error: unknown): void => setState({ stage: 'failed', error });
    if (state.stage === 'erasing') {
      eraseDevice(services).then(() => setState({ stage: 'opening' }), handleError);
    } else if (state.stage === 'opening') {
      openDevice(services).then((device) => setState({ stage: 'open', device }), handleError);
    }
  }, [services, state.stage]);

  const deviceContext = useMemo(
    () =>
      state.stage === 'open'
        ? { device: state.device, eraseAndRestart: () => setState({ stage: 'erasing' }) }
        : null,
    [state],
  );

  if (state.stage === 'failed') throw state.error;
  return (
    deviceContext && (
      <DeviceContext value={deviceContext}>
        <DeviceRoot />
      </DeviceContext>
    )
  );
}
