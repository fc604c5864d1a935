import type { LocalDatabase } from '@daykeep/core/database';
import type { Device } from '@daykeep/core/device';
import type { PlatformServices } from '@daykeep/core/platform';
import type { VaultSession } from '@daykeep/core/vault';
import type { Store } from '@reduxjs/toolkit';
import type { Synchronizer } from '../sync';
import type { AppState } from './createAppStore';

/** An open database with its Redux store. The app replaces it when the active database changes. */
export interface Runtime {
  services: PlatformServices;
  device: Device;
  database: LocalDatabase;
  store: Store<AppState>;
  /** Resolves when every record is loaded, and rejects if loading fails. */
  recordsLoaded: Promise<void>;
  synchronize: Synchronizer;
  vaultSession: VaultSession;
  /** Ends all background work and closes the database. */
  stop(): void;
}
