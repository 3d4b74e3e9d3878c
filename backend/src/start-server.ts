import { buildApp } from './app';
import type { Config } from './core/config';
import { connectDatabase } from './core/database';
import { createLogger } from './core/logger';
import { migrateDatabase } from './core/migrations';
import { runWorker } from './jobs/worker';

export interface RunningServer {
  /** Where the server listens; behind a proxy this is not `publicBaseUrl`. */
  url: string;
  /** Finishes open requests and running jobs, then disconnects from the database. */
  close: () => Promise<void>;
}

/** Migrates the database, listens, and runs the job worker. */
export async function startServer(
  config: Config,
  logger = createLogger(config.logLevel),
): Promise<RunningServer> {
  const database = connectDatabase(config.databaseUrl);
  const app = buildApp({ database, config, logger });
  try {
    await migrateDatabase(database);
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await database.$client.end();
    throw error;
  }

  const workerController = new AbortController();
  const workerCompletion = runWorker({ database, config }, logger, workerController.signal);
  const close = async (): Promise<void> => {
    // Otherwise the connection of an open request would stay open after its response.
    app.server.keepAliveTimeout = 1;
    workerController.abort();
    await Promise.all([app.close(), workerCompletion]);
    await database.$client.end();
  };
  return { url: app.listeningOrigin, close };
}
