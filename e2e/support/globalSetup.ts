import { execFile } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  areServerPackagesInstalled,
  MISSING_SERVER_PACKAGES_MESSAGE,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
} from '../../dev/serverPackages';
import { createRunDatabaseUrl, dropDatabase } from './database';
import { setRunEnvironment } from './runEnvironment';
import { startServerProcess, type ServerProcess } from './startServerProcess';

const VITE_PATH = 'node_modules/vite/bin/vite.js';
const VITE_OPTIONS = ['--config', 'dev/preview/vite.config.mts'];
const SERVER_LOG_PATH = path.join(REPOSITORY_ROOT, 'test-results/server.log');

async function startPreview(): Promise<ServerProcess> {
  if (process.env.E2E_REUSE_BUILD !== '1') {
    await promisify(execFile)(process.execPath, [VITE_PATH, 'build', ...VITE_OPTIONS], {
      cwd: REPOSITORY_ROOT,
    });
  }
  return startServerProcess([VITE_PATH, 'preview', ...VITE_OPTIONS, '--port=0'], REPOSITORY_ROOT);
}

/** Starts the preview and the server on free ports. Returns the teardown function. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  if (!areServerPackagesInstalled()) throw new Error(MISSING_SERVER_PACKAGES_MESSAGE);
  const databaseUrl = createRunDatabaseUrl();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'daykeep-media-'));
  await mkdir(path.dirname(SERVER_LOG_PATH), { recursive: true });
  await writeFile(SERVER_LOG_PATH, '');
  const [preview, api] = await Promise.allSettled([
    startPreview(),
    startServerProcess(
      ['--import', 'tsx', 'dev/main.ts'],
      SERVER_DIRECTORY,
      {
        API_PORT: '0',
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
      },
      (text) => appendFileSync(SERVER_LOG_PATH, text),
    ),
  ]);

  const tearDownRun = async (): Promise<void> => {
    if (preview.status === 'fulfilled') await preview.value.stop();
    if (api.status === 'fulfilled') {
      await api.value.stop();
      await dropDatabase(databaseUrl);
    }
    await rm(mediaDirectory, { recursive: true, force: true });
  };

  if (preview.status === 'rejected' || api.status === 'rejected') {
    await tearDownRun();
    throw [preview, api].find((result) => result.status === 'rejected')?.reason;
  }
  const [previewUrl, apiUrl] = [preview.value.url, api.value.url];
  setRunEnvironment({
    previewUrl,
    apiUrl,
    databaseUrl,
    mediaDirectory,
    serverLogPath: SERVER_LOG_PATH,
  });
  return tearDownRun;
}
