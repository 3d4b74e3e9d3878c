import { expect, it } from 'vitest';
import { setUpApp } from '../../../test/scoped-fixtures';
import { writeContent } from '../../services/content-transaction';
import { getFilePath, storeFile } from '../../services/stored-files';

async function setUpPhoto() {
  const { app, database } = await setUpApp({ rateLimitPerMinute: 1 });
  const name = await writeContent(database, (change) =>
    storeFile(change, Buffer.from('photo'), 'jpg'),
  );
  return { app, path: getFilePath(name) };
}

it('serves a stored file as immutable', async () => {
  const { app, path } = await setUpPhoto();

  expect(await app.inject(path)).toMatchObject({
    body: 'photo',
    headers: {
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
    },
  });
});

it('does not count files against the rate limit', async () => {
  const { app, path } = await setUpPhoto();
  await app.inject(path);

  expect((await app.inject(path)).statusCode).toBe(200);
});

it('answers an unknown name with a 404 that is not cached', async () => {
  const { app } = await setUpApp();

  expect(await app.inject('/files/unknown.jpg')).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
});
