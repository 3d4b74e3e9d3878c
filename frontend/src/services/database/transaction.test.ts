import { createSqlite } from '../../../test/fakes/sqlite';
import { runStatement, runTransaction, selectRows } from './transaction';

async function startFailingTransaction() {
  const sqlite = createSqlite();
  await sqlite.execAsync('CREATE TABLE items (name TEXT)');
  const failure = runTransaction(sqlite, async () => {
    await sqlite.execAsync("INSERT INTO items VALUES ('uncommitted')");
    throw new Error('Work failed.');
  }).catch((error) => error);
  return { sqlite, failure };
}

describe('a failing transaction', () => {
  it('rejects with the error of its work', async () => {
    const { failure } = await startFailingTransaction();

    expect(await failure).toEqual(new Error('Work failed.'));
  });

  it('never exposes its rows to a concurrent read', async () => {
    const { sqlite } = await startFailingTransaction();

    expect(await selectRows(sqlite, 'SELECT name FROM items')).toEqual([]);
  });

  it('does not roll back a concurrent write', async () => {
    const { sqlite } = await startFailingTransaction();

    await runStatement(sqlite, "INSERT INTO items VALUES ('note')");

    expect(await selectRows(sqlite, 'SELECT name FROM items')).toEqual([{ name: 'note' }]);
  });
});
