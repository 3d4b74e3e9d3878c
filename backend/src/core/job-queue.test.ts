import { expect, it } from 'vitest';
import { countRelayJobs } from '../../test/feedback-helpers';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { enqueueJob } from './job-queue';

it('discards a job whose transaction rolls back', async () => {
  const { database } = await setUpDatabase();

  const completion = database.transaction(async (transaction) => {
    await enqueueJob(transaction, { name: 'relay-feedback', payload: {}, maxAttempts: 1 });
    transaction.rollback();
  });

  await expect(completion).rejects.toThrow('Rollback');
  expect(await countRelayJobs(database)).toBe(0);
});
