import { deleteInactiveDatabase, openLocalDatabase } from '@daykeep/core/database';
import type { DatabaseInstanceId, Device } from '@daykeep/core/device';
import type { PlatformServices } from '@daykeep/core/platform';
import { runStepAndYield, yieldToEventLoop } from '@daykeep/core/scheduling';
import { VaultSession } from '@daykeep/core/vault';
import createSagaMiddleware from 'redux-saga';
import { prepareTodayOccurrences } from '../calendar';
import { readEnvironment } from '../environment';
import { loadStageReached } from '../records';
import { createSynchronizer } from '../sync';
import { connectStore } from './connectStore';
import { createAppStore } from './createAppStore';
import { runBackgroundWork } from './runBackgroundWork';
import type { Runtime } from './Runtime';

/** Resolves once the records that Home needs are loaded. The rest load in the background. */
export async function startRuntime(
  services: PlatformServices,
  device: Device,
  instanceId: DatabaseInstanceId,
): Promise<Runtime> {
  const database = await openLocalDatabase(services, device, instanceId);
  const sagaMiddleware = createSagaMiddleware();
  const store = createAppStore(readEnvironment(services), sagaMiddleware);
  const disconnectStore = connectStore({ services, database, store });
  try {
    const { today } = store.getState().environment;
    await runStepAndYield(() => database.store.loadInitialRecords(today));
    await deleteInactiveDatabase(services, device);
    await runStepAndYield(() => prepareTodayOccurrences(store.getState()));
  } catch (error) {
    disconnectStore();
    throw error;
  }
  store.dispatch(loadStageReached('initial'));

  async function loadRemainingRecords(): Promise<void> {
    try {
      await yieldToEventLoop();
      await database.store.loadRemainingRecords();
    } catch (error) {
      store.dispatch(loadStageReached('failed'));
      throw error;
    }
    store.dispatch(loadStageReached('complete'));
  }

  const recordsLoaded = loadRemainingRecords();
  const runtime: Runtime = {
    services,
    device,
    database,
    store,
    recordsLoaded,
    synchronize: createSynchronizer(services, database, store.dispatch, recordsLoaded),
    vaultSession: new VaultSession(),
    stop() {
      backgroundTask.cancel();
      disconnectStore();
      database.storage.close();
    },
  };
  const backgroundTask = sagaMiddleware.run(runBackgroundWork, runtime);
  return runtime;
}
