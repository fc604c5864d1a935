import { createChatCompletionsModel } from './adapters/chatCompletionsModel';
import { createPostgresBlobStorage } from './adapters/postgresBlobStorage';
import { createPostgresSyncStorage } from './adapters/postgresSyncStorage';
import { createSmtpMailer } from './adapters/smtpMailer';
import { exitWithError } from './commands/runCommand';
import { readConfig } from './config';
import { createApp } from './createApp';
import { connectDatabase } from './database/connection';
import type { Dependencies } from './dependencies';
import { startHttpServer, waitForShutdownSignal } from './httpServer';
import { createLogger } from './logger';
import { scheduleMaintenance } from './services/maintenance';

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger, config.databasePoolSize);
  const dependencies: Dependencies = {
    settings: config.settings,
    clock: Date,
    logger,
    database,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    syncStorage: createPostgresSyncStorage(database, Date, config.settings.syncLimits),
    blobStorage: createPostgresBlobStorage(database),
    assistantModel: config.model && createChatCompletionsModel(config.model),
  };

  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(createApp(dependencies), config.host, config.port);
  const maintenance = scheduleMaintenance(dependencies);
  logger.info('Listening', { host: config.host, port: server.port });

  await shutdownSignal;
  logger.info('Shutting down');
  await Promise.all([server.close(), maintenance.stop()]);
  await database.$client.end();
}

runServer().catch(exitWithError);
