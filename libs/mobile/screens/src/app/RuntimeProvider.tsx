import type { DatabaseInstanceId } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { RuntimeContext, startRuntime, type Runtime } from '@daykeep/state/app';
import { useDevice } from '@daykeep/state/device';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';

interface RuntimeProviderProps {
  instanceId: DatabaseInstanceId;
  children: ReactNode;
}

/** Runs one database while it is mounted. A load failure is thrown to the error boundary. */
export function RuntimeProvider({ instanceId, children }: RuntimeProviderProps): ReactNode {
  const services = usePlatformServices();
  const { device } = useDevice();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const runtimeStart = startRuntime(services, device, instanceId);
    runtimeStart
      .then((startedRuntime) => {
        setRuntime(startedRuntime);
        return startedRuntime.recordsLoaded;
      })
      .catch((error: unknown) => setFailure({ error }));
    return () => {
      runtimeStart.then((startedRuntime) => startedRuntime.stop()).catch(() => {});
    };
  }, [services, device, instanceId]);

  if (failure) throw failure.error;
  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <ReduxProvider store={runtime.store}>{children}</ReduxProvider>
      </RuntimeContext>
    )
  );
}
