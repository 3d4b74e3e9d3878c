import { connectDatabase } from '@lookabout/backend/src/core/database';
import { migrateDatabase } from '@lookabout/backend/src/core/migrations';
import { findTown } from '@lookabout/backend/src/services/town-settings';
import { DatabaseError, escapeIdentifier } from 'pg';
import { seedSampleTown } from '../sample-town/seed-sample-town';
import { SAMPLE_TOWN } from '../sample-town/town';
import { describeLogin, ensureTestLogin } from '../test-login';

const MISSING_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const pool = connectDatabase(url.href).$client;
  await pool.query(`create database ${escapeIdentifier(databaseName)}`).finally(() => pool.end());
}

/** Creates and migrates the database of `databaseUrl`, and adds the test login and the sample town where needed. */
export async function prepareDatabase(databaseUrl: string): Promise<{ loginText: string }> {
  const database = connectDatabase(databaseUrl);
  try {
    await database.$client.query('select 1').catch((error: unknown) => {
      const isMissing = error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE;
      if (!isMissing) throw error;
      return createDatabase(databaseUrl);
    });
    await migrateDatabase(database);
    const town = await findTown(database);
    const isSampleDatabase = town === null || town.name === SAMPLE_TOWN.name;
    // A real town must not get the public password.
    if (isSampleDatabase) await ensureTestLogin(database);
    // `seedSampleTown` names the operator last, and a second run completes an interrupted one.
    if (isSampleDatabase && !town?.operatorName) {
      console.log(`Building the sample town, ${SAMPLE_TOWN.name}…`);
      await seedSampleTown(database);
    }
    return { loginText: await describeLogin(database) };
  } finally {
    await database.$client.end();
  }
}
