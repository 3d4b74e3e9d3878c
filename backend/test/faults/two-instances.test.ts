import type { ContentFeed } from '@lookabout/domain';
import { expect, it } from 'vitest';
import type { Database } from '../../src/core/database';
import { waitUntilRelayed } from '../feedback-helpers';
import { setUpEmptyDatabase } from '../scoped-fixtures';
import { storePlaces } from '../store-places';
import { startTestServer } from '../test-server';
import { startSmtpServer } from '../test-smtp-server';

const WRITER_NAMES = ['a', 'b', 'c', 'd'];
const WRITES_PER_WRITER = 15;

async function startTwoInstances() {
  const { url: databaseUrl, database } = await setUpEmptyDatabase();
  const { url: smtpUrl, receivedMails } = await startSmtpServer();
  const config = { databaseUrl, smtpUrl };
  const servers = await Promise.all([startTestServer(config), startTestServer(config)]);
  return { database, servers, receivedMails };
}

async function addPlacesOneByOne(database: Database, writerName: string) {
  for (let index = 0; index < WRITES_PER_WRITER; index++) {
    await storePlaces(database, { id: `${writerName}-${index}` });
  }
}

function listPlaceIds(feeds: ContentFeed[]) {
  return feeds.flatMap((feed) => feed.places.map((place) => place.id)).sort();
}

it('delivers each change of concurrent writers once to a reader that polls both', async () => {
  const { database, servers } = await startTwoInstances();
  const finalVersion = WRITER_NAMES.length * WRITES_PER_WRITER;
  let latestFeed = await servers[0].getFeed();
  const feeds: ContentFeed[] = [];

  const writers = Promise.all(WRITER_NAMES.map((name) => addPlacesOneByOne(database, name)));
  while (latestFeed.contentVersion < finalVersion) {
    latestFeed = await servers[feeds.length % 2].getFeed(latestFeed);
    feeds.push(latestFeed);
  }
  await writers;

  expect(listPlaceIds(feeds)).toEqual(listPlaceIds([await servers[0].getFeed()]));
});

it('mails a message once when both receive it at the same time', async () => {
  const { database, servers, receivedMails } = await startTwoInstances();

  const [response] = await Promise.all(
    servers.map((server) => server.postFeedback({}, { 'Idempotency-Key': 'key-1' })),
  );
  await waitUntilRelayed(database);

  const { id } = await response.json();
  expect(receivedMails).toMatchObject([{ messageId: `<feedback-${id}@guide.example>` }]);
});

it('sends no second mail when the other instance receives a retry', async () => {
  const { database, servers, receivedMails } = await startTwoInstances();

  for (const server of servers) {
    await server.postFeedback({}, { 'Idempotency-Key': 'key-1' });
    await waitUntilRelayed(database);
  }

  expect(receivedMails).toHaveLength(1);
});
