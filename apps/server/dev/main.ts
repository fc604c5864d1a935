import path from 'node:path';
import { createPostgresSyncStorage } from '../src/adapters/postgresSyncStorage';
import { createSmtpMailer } from '../src/adapters/smtpMailer';
import { connectDatabase, migrateDatabase } from '../src/database/connection';
import type { Dependencies } from '../src/dependencies';
import { startHttpServer, waitForShutdownSignal } from '../src/httpServer';
import { createLogger } from '../src/logger';
import { scheduleMaintenance } from '../src/services/maintenance';
import { cannedModel } from './cannedModel';
import { createDevApp } from './createDevApp';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databaseAdministration';
import { createDirectoryBlobStorage } from './directoryBlobStorage';
import { DEV_SETTINGS } from './settings';
import { startSmtpCatcher } from './smtpCatcher';

const HOST = '127.0.0.1';
const port = Number(process.env.API_PORT || 3000);
const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
const mediaDirectory = process.env.MEDIA_DIRECTORY || path.join(__dirname, '../.cache/media');

function throwDatabaseHint(cause: NodeJS.ErrnoException): never {
  throw new Error(
    `Cannot use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL, ` +
      'for example to postgres://user:password@localhost:5432/daykeep.',
  );
}

async function runDevServer(): Promise<void> {
  const logger = createLogger('info');
  await createDatabaseIfMissing(databaseUrl).catch(throwDatabaseHint);
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const smtpCatcher = await startSmtpCatcher();
  const dependencies: Dependencies = {
    settings: DEV_SETTINGS,
    clock: Date,
    logger,
    database,
    mailer: createSmtpMailer(smtpCatcher.url, 'Daykeep <hello@daykeep.test>'),
    syncStorage: createPostgresSyncStorage(database, Date, DEV_SETTINGS.syncLimits),
    blobStorage: createDirectoryBlobStorage(mediaDirectory),
    assistantModel: cannedModel,
  };
  const server = await startHttpServer(createDevApp(dependencies, smtpCatcher), HOST, port);
  const maintenance = scheduleMaintenance(dependencies);
  const url = `http://${HOST}:${server.port}`;
  console.log(`API listening on ${url} (sign-in mail at ${url}/dev/mail)`);

  await waitForShutdownSignal();
  await Promise.all([server.close(), maintenance.stop()]);
  await Promise.all([smtpCatcher.close(), database.$client.end()]);
}

runDevServer().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set API_PORT.` : error.message,
  );
  process.exit(1);
});
