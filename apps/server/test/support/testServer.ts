import { randomUUID } from 'node:crypto';
import { cannedModel } from '../../dev/cannedModel';
import { createDevApp } from '../../dev/createDevApp';
import { createPostgresBlobStorage } from '../../src/adapters/postgresBlobStorage';
import { createPostgresSyncStorage } from '../../src/adapters/postgresSyncStorage';
import type { Database } from '../../src/database/connection';
import type { Clock, Dependencies } from '../../src/dependencies';
import { startHttpServer, type RunningServer } from '../../src/httpServer';
import { DEFAULT_SETTINGS, type Settings } from '../../src/settings';
import type { SyncLimits } from '../../src/sync/limits';
import type { ApiServer } from './device';
import { START_TIME } from './fixtures';

export interface TestClock extends Clock {
  advance(durationMs: number): void;
}

export interface TestServer extends ApiServer {
  clock: TestClock;
  dependencies: Dependencies;
  logLines: string[];
}

export interface TestServerOptions extends Partial<Omit<Dependencies, 'settings' | 'clock'>> {
  clock?: TestClock;
  settings?: Partial<Settings>;
  syncLimits?: Partial<SyncLimits>;
}

const runningServers: RunningServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

export function createTestClock(): TestClock {
  let nowMs = Date.parse(START_TIME);
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

/** Serves the app on an ephemeral port until the current test ends. */
export async function startTestServer(
  database: Database,
  { clock = createTestClock(), syncLimits, ...overrides }: TestServerOptions = {},
): Promise<TestServer> {
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    // Rate limit keys are hashed with the secret, so a new one isolates the test.
    authSecret: randomUUID(),
    syncLimits: { ...DEFAULT_SETTINGS.syncLimits, ...syncLimits },
    ...overrides.settings,
  };
  const mailTexts = new Map<string, string>();
  const logLines: string[] = [];
  const addLogLine = (message: string, details?: object): void => {
    logLines.push(JSON.stringify({ message, ...details }));
  };
  const dependencies: Dependencies = {
    database,
    clock,
    logger: { info: addLogLine, error: addLogLine },
    mailer: { send: async ({ to, text }) => void mailTexts.set(to, text) },
    syncStorage: createPostgresSyncStorage(database, clock, settings.syncLimits),
    blobStorage: createPostgresBlobStorage(database),
    assistantModel: cannedModel,
    ...overrides,
    settings,
  };
  const server = await startHttpServer(
    createDevApp(dependencies, { getMails: () => [] }),
    '127.0.0.1',
    0,
  );
  runningServers.push(server);

  return {
    url: `http://127.0.0.1:${server.port}`,
    clock,
    dependencies,
    logLines,
    getLatestCode: (email) => mailTexts.get(email)?.match(/\d{6}/)?.[0] ?? '',
  };
}
