import { connectDatabase } from '@lookabout/backend/src/core/database';
import { migrateDatabase } from '@lookabout/backend/src/core/migrations';
import { findTown } from '@lookabout/backend/src/services/town-settings';
import { DatabaseError, escapeIdentifier } from 'pg';
import { seedSampleTown } from '../sample-town/seed-sample-town';
import { SAMPLE_TOWN } from '../sample-town/town';
import { ensureTestLogin } from '../test-login';

const MISSING_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const pool = connectDatabase(url.href).$client;
  await pool.query(`create database ${escapeIdentifier(databaseName)}`).finally(() => pool.end());
}

/** Creates and migrates the database of `databaseUrl`, and adds the test login and the sample town where needed. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    await database.$client.query('select 1').catch((error: unknown) => {
      const isMissing = error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE;
      if (!isMissing) throw error;
      return createDatabase(databaseUrl);
    });
    await migrateDatabase(database);
    await ensureTestLogin(database);
    if (await findTown(database)) return;

    console.log(`Building the sample town, ${SAMPLE_TOWN.name}…`);
    await seedSampleTown(database);
  } finally {
    await database.$client.end();
  }
}
