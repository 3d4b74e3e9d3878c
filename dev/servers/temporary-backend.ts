import type { Database } from '@lookabout/backend/src/core/database';
import { startServer, type RunningServer } from '@lookabout/backend/src/start-server';
import { startMailServer } from '@lookabout/backend/test/mail-server';
import { createTestDatabase } from '@lookabout/backend/test/test-database';
import type { ParsedMail } from 'mailparser';
import { parseDevelopmentConfig } from '../scripts/development-config';
import { ensureTestLogin } from '../test-login';
import { probePort } from './probe-port';

export interface TemporaryBackend extends RunningServer {
  database: Database;
  receivedMails: ParsedMail[];
}

/** Starts the backend with the test login, an SMTP server and a database of its own, which `close` drops. */
export async function startTemporaryBackend(
  seedDatabase: (database: Database, databaseUrl: string) => Promise<unknown>,
): Promise<TemporaryBackend> {
  const { url: databaseUrl, database, drop } = await createTestDatabase();
  await seedDatabase(database, databaseUrl).catch(async (error: unknown) => {
    await drop();
    throw error;
  });
  await ensureTestLogin(database);

  const receivedMails: ParsedMail[] = [];
  const mailServer = await startMailServer((mail) => receivedMails.push(mail));
  const server = await startServer(
    parseDevelopmentConfig({
      DATABASE_URL: databaseUrl,
      // The feed's URLs contain the port, so it has to be known before the server listens.
      PORT: String(await probePort(0)),
      SMTP_URL: mailServer.url,
      LOG_LEVEL: 'error',
    }),
  );

  const close = async (): Promise<void> => {
    await server.close();
    await Promise.all([mailServer.close(), drop()]);
  };
  return { url: server.url, database, receivedMails, close };
}
