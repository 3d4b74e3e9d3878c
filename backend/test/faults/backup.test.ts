import { exec, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { submitFeedback } from '../../src/services/feedback-messages';
import { buildFeedback, waitUntilRelayed } from '../feedback-helpers';
import { setUpDatabase, setUpEmptyDatabase } from '../scoped-fixtures';
import { storeImage, storeTown } from '../store-content';
import { storePlaces } from '../store-places';
import { startTestServer } from '../test-server';
import { startSmtpServer } from '../test-smtp-server';

const MANUAL = await readFile(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
const HAS_CLIENT_PROGRAMS = spawnSync('pg_dump', ['--version']).status === 0;

let backupDirectory: string;

beforeEach(async () => {
  backupDirectory = await mkdtemp(join(tmpdir(), 'lookabout-backup-'));
  return () => rm(backupDirectory, { recursive: true });
});

function runDocumentedCommand(programName: string, databaseUrl: string) {
  const [command] = MANUAL.split('\n').filter((line) => line.startsWith(programName));
  return promisify(exec)(command, {
    cwd: backupDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function startRestoredServer() {
  const { url: databaseUrl, database } = await setUpEmptyDatabase();
  await runDocumentedCommand('pg_restore', databaseUrl);
  const { url: smtpUrl, receivedMails } = await startSmtpServer();
  return { database, receivedMails, ...(await startTestServer({ databaseUrl, smtpUrl })) };
}

describe.skipIf(!HAS_CLIENT_PROGRAMS)('a server restored from a backup', () => {
  it('serves the same feed', async () => {
    const { url, database } = await setUpDatabase();
    await storeTown(database);
    await storePlaces(database, {});
    await storeImage(database);
    const server = await startTestServer({ databaseUrl: url });
    await runDocumentedCommand('pg_dump', url);

    const restoredServer = await startRestoredServer();

    expect(await restoredServer.getFeed()).toEqual(await server.getFeed());
  });

  it('mails a message that was queued', async () => {
    const { url, database } = await setUpDatabase();
    await submitFeedback(database, buildFeedback());
    await runDocumentedCommand('pg_dump', url);

    const restoredServer = await startRestoredServer();
    await waitUntilRelayed(restoredServer.database);

    expect(restoredServer.receivedMails).toHaveLength(1);
  });

  it.each([
    { relation: 'behind', newPlaceIds: [] },
    { relation: 'equal to', newPlaceIds: ['new-1'] },
    { relation: 'past', newPlaceIds: ['new-1', 'new-2'] },
  ])(
    'sends a full snapshot when its version is $relation that of a phone that synced later',
    async ({ newPlaceIds }) => {
      const { url, database } = await setUpDatabase();
      await storePlaces(database, { id: 'in-backup' });
      await runDocumentedCommand('pg_dump', url);
      await storePlaces(database, { id: 'after-backup' });
      const storedFeed = await (await startTestServer({ databaseUrl: url })).getFeed();

      const restoredServer = await startRestoredServer();
      for (const id of newPlaceIds) await storePlaces(restoredServer.database, { id });

      expect(await restoredServer.getFeed(storedFeed)).toMatchObject({
        isFullSnapshot: true,
        places: ['in-backup', ...newPlaceIds].map((id) => ({ id })),
      });
    },
  );
});
