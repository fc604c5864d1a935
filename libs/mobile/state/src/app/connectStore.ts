import { areEnvironmentsEqual, environmentChanged, readEnvironment } from '../environment';
import { recordsChanged } from '../records';
import { pendingRecordsCounted, syncRequested } from '../sync';
import type { Runtime } from './Runtime';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** Mirrors the database and the device into Redux. Returns the function that disconnects them. */
export function connectStore({
  services,
  database,
  store,
}: Pick<Runtime, 'services' | 'database' | 'store'>): () => void {
  function updateEnvironment(): void {
    const environment = readEnvironment(services);
    if (!areEnvironmentsEqual(environment, store.getState().environment)) {
      store.dispatch(environmentChanged(environment));
    }
  }

  let previousSettings = database.syncSettings.get();
  function requestSyncOnSettingsChange(): void {
    const settings = database.syncSettings.get();
    const hasChanged =
      settings.account !== previousSettings.account ||
      settings.syncEnabled !== previousSettings.syncEnabled;
    previousSettings = settings;
    if (hasChanged) store.dispatch(syncRequested());
  }

  const intervalId = setInterval(updateEnvironment, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFunctions = [
    () => clearInterval(intervalId),
    services.appLifecycle.subscribe(updateEnvironment),
    services.networkMonitor.subscribe(updateEnvironment),
    database.syncSettings.subscribe(requestSyncOnSettingsChange),
    database.store.subscribe((changes) => {
      if (changes.length > 0) store.dispatch(recordsChanged(changes));
      const pendingCount = database.store.getPendingCount();
      if (pendingCount !== store.getState().sync.pendingRecordCount) {
        store.dispatch(pendingRecordsCounted(pendingCount));
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
