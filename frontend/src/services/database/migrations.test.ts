import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSqlite } from '../../../test/fakes/sqlite';
import { migrateDatabase } from './migrations';
import { selectRows } from './transaction';

const SELECT_COLUMNS = `
  SELECT tables.name AS tableName, columns.*
  FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
  ORDER BY tableName, cid`;

describe('migrateDatabase', () => {
  it('gives a version 1 database the columns of a new one', async () => {
    const [storedDatabase, newDatabase] = [createSqlite(), createSqlite()];
    await storedDatabase.execAsync(readFileSync(join(__dirname, 'fixtures/version-1.sql'), 'utf8'));

    await migrateDatabase(storedDatabase);
    await migrateDatabase(newDatabase);

    expect(await selectRows(storedDatabase, SELECT_COLUMNS)).toEqual(
      await selectRows(newDatabase, SELECT_COLUMNS),
    );
  });

  it('migrates once when the app and the background task start together', async () => {
    const sqlite = createSqlite();

    await Promise.all([migrateDatabase(sqlite), migrateDatabase(sqlite)]);

    expect(await selectRows(sqlite, 'SELECT id FROM sync_state')).toHaveLength(1);
  });

  it('enables foreign keys', async () => {
    const sqlite = createSqlite();

    await migrateDatabase(sqlite);

    expect(await selectRows(sqlite, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
