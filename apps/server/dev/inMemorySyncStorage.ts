import type { SyncStorage } from '../src/dependencies';
import type { InMemorySyncServer } from './inMemorySyncServer';

/** Lets `createApp` serve the sync routes from an in-memory server. */
export function createInMemorySyncStorage(server: InMemorySyncServer): SyncStorage {
  return {
    push: async (owner, envelopes) => server.push(owner.id, envelopes),
    pull: async (owner, since) => server.pull(owner.id, since),
  };
}
