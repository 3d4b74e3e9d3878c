import { beforeEach, expect, it } from 'vitest';
import { buildFeedback, countRelayJobs, listStoredMessages } from '../../../test/feedback-helpers';
import { setUpApp } from '../../../test/scoped-fixtures';
import type { Database } from '../../core/database';
import type { App } from '../router';

let app: App;
let database: Database;

beforeEach(async () => {
  ({ app, database } = await setUpApp());
});

function postFeedback(payload: object | string, headers = {}) {
  return app.inject({
    method: 'POST',
    url: '/feedback',
    payload,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

it('stores a message as queued before it answers', async () => {
  const feedback = buildFeedback({ replyEmail: 'ada@visitor.example' });

  const response = await postFeedback(feedback);

  expect(response.statusCode).toBe(202);
  expect(await listStoredMessages(database)).toMatchObject([
    { ...feedback, id: response.json().id, deliveryState: 'queued' },
  ]);
});

it('answers a repeated Idempotency-Key with the first id', async () => {
  const firstResponse = await postFeedback(buildFeedback(), { 'Idempotency-Key': 'key-1' });

  const secondResponse = await postFeedback(buildFeedback(), { 'Idempotency-Key': 'key-1' });

  expect(secondResponse).toMatchObject({ statusCode: 202, body: firstResponse.body });
});

it('refuses a used Idempotency-Key for a different message', async () => {
  await postFeedback(buildFeedback({ topic: 'question' }), { 'Idempotency-Key': 'key-1' });

  const response = await postFeedback(buildFeedback({ topic: 'technical' }), {
    'Idempotency-Key': 'key-1',
  });

  expect(response.statusCode).toBe(409);
});

it('queues equal messages without a key separately', async () => {
  await postFeedback(buildFeedback());
  await postFeedback(buildFeedback());

  expect(await countRelayJobs(database)).toBe(2);
});

it('accepts 2000 code points written as escaped surrogate pairs', async () => {
  const response = await postFeedback(
    `{"topic":"question","body":"${'\\ud83c\\udff0'.repeat(2000)}"}`,
  );

  expect(response.statusCode).toBe(202);
});

it.each([
  ['an unknown topic', 'topic', 'complaint'],
  ['9 characters', 'body', 'x'.repeat(9)],
  ['2001 characters', 'body', 'x'.repeat(2001)],
  ['white space alone', 'body', ' '.repeat(20)],
  ['a NUL character', 'body', 'A message with \0'],
  ['an unpaired surrogate', 'body', 'A message with \ud83c'],
  ['an address without a domain', 'replyEmail', 'ada@'],
  ['a line break in the address', 'replyEmail', 'ada@visitor.example\r\nBcc: eve@visitor.example'],
])('refuses %s and names the field %s', async (_case, field, value) => {
  const response = await postFeedback(buildFeedback({ [field]: value }));

  expect(response.json()).toMatchObject({ error: 'Bad Request', field });
});

it('refuses a request body above the size limit', async () => {
  const response = await postFeedback(buildFeedback({ body: 'x'.repeat(40_000) }));

  expect(response.json()).toEqual({
    error: 'Payload Too Large',
    message: 'Request body: Larger than 32768 bytes',
  });
});

it('accepts 120 messages an hour from one address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 121 }, () => postFeedback(buildFeedback())),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    ...Array(120).fill(202),
    429,
  ]);
});
