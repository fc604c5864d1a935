import { appendFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  areServerPackagesInstalled,
  MISSING_SERVER_PACKAGES_MESSAGE,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
} from '../../dev/serverPackages';
import { createRunDatabaseUrl, dropDatabase } from './database';
import { setRunEnvironment } from './runEnvironment';
import { startPreview } from './startPreview';
import { startServerProcess } from './startServerProcess';

const SERVER_LOG_PATH = path.join(REPOSITORY_ROOT, 'test-results/server.log');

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
