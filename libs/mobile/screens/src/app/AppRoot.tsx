import { eraseDevice, openDevice, type Device } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { DeviceContext } from '@daykeep/state/device';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { DeviceRoot } from './DeviceRoot';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen, type FailedStage } from './RecoveryScreen';

type StartState =
  | { stage: 'opening' | 'erasing' }
  | { stage: 'running'; device: Device }
  | { stage: 'failed'; failedStage: FailedStage };

/** Opens the device store, and opens it anew after an erase or a failure. */
export function AppRoot(): ReactNode {
  const services = usePlatformServices();
  const [state, setState] = useState<StartState>({ stage: 'opening' });
  const { stage } = state;

  useEffect(() => {
    if (stage !== 'erasing' && stage !== 'opening') return;
    const handleError = (): void => setState({ stage: 'failed', failedStage: stage });
    if (stage === 'erasing') {
      eraseDevice(services).then(() => setState({ stage: 'opening' }), handleError);
    } else {
      openDevice(services).then((device) => setState({ stage: 'running', device }), handleError);
    }
  }, [services, stage]);

  const deviceContext = useMemo(
    () =>
      state.stage === 'running'
        ? { device: state.device, eraseAndRestart: () => setState({ stage: 'erasing' }) }
        : null,
    [state],
  );

  if (state.stage === 'failed') {
    return (
      <RecoveryScreen
        failedStage={state.failedStage}
        onRetry={() => setState({ stage: state.failedStage === 'erasing' ? 'erasing' : 'opening' })}
        onErase={() => setState({ stage: 'erasing' })}
      />
    );
  }
  return (
    deviceContext && (
      <ErrorBoundary onError={() => setState({ stage: 'failed', failedStage: 'running' })}>
        <DeviceContext value={deviceContext}>
          <DeviceRoot />
        </DeviceContext>
      </ErrorBoundary>
    )
  );
}
