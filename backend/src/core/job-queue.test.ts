import { expect, it } from 'vitest';
import { countRelayJobs } from '../../test/feedback-helpers';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { enqueueJob, unlockAbandonedJobs } from './job-queue';

it('discards a job whose transaction rolls back', async () => {
  const { database } = await setUpDatabase();

  const completion = database.transaction(async (transaction) => {
    await enqueueJob(transaction, { name: 'relay-feedback', payload: {}, maxAttempts: 1 });
    transaction.rollback();
  });

  await expect(completion).rejects.toThrow('Rollback');
  expect(await countRelayJobs(database)).toBe(0);
});

it.each([
  { lockAge: '11 minutes', maxAttempts: 25, expectedOwner: null },
  { lockAge: '9 minutes', maxAttempts: 25, expectedOwner: 'pool-1' },
  { lockAge: '1 hour', maxAttempts: 1, expectedOwner: 'pool-1' },
])(
  'the owner of a job with $maxAttempts attempts is $expectedOwner after $lockAge',
  async ({ lockAge, maxAttempts, expectedOwner }) => {
    const { database } = await setUpDatabase();
    await enqueueJob(database, { name: 'relay-feedback', payload: {}, maxAttempts });
    await database.$client.query(
      "update graphile_worker._private_jobs set locked_by = 'pool-1', locked_at = now() - $1::interval",
      [lockAge],
    );

    await unlockAbandonedJobs(database);

    const { rows } = await database.$client.query('select locked_by from graphile_worker.jobs');
    expect(rows).toEqual([{ locked_by: expectedOwner }]);
  },
);
