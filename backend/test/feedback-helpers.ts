import type { Feedback } from '@lookabout/domain';
import type { Database } from '../src/core/database';
import { listFeedback } from '../src/services/feedback-messages';
import { waitUntil } from './wait-until';

export function buildFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return { topic: 'question', body: 'When does the castle open?', replyEmail: null, ...overrides };
}

export async function listStoredMessages(database: Database) {
  return (await listFeedback(database, { limit: 1000, offset: 0 })).messages;
}

export async function countRelayJobs(database: Database) {
  const { rowCount } = await database.$client.query(
    "select from graphile_worker.jobs where task_identifier = 'relay-feedback'",
  );
  return rowCount;
}

export function waitUntilRelayed(database: Database) {
  return waitUntil(async () => (await countRelayJobs(database)) === 0);
}
