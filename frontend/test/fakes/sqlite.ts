import Database from 'better-sqlite3';
import type { SqlConnection } from '@/adapters/sqlite';

/** The native module's error class belongs to the first test file that loads it, so Jest's matchers reject it in later ones. */
async function runQuery<Result>(query: () => Result) {
  try {
    return query();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

/** A real SQLite database, by default an empty one in memory. */
export function createSqlite(filePath = ':memory:'): SqlConnection {
  const database = new Database(filePath);
  // As in expo-sqlite, so that the app has to enable the constraints itself.
  database.pragma('foreign_keys = OFF');
  return {
    execAsync: (statements) => runQuery(() => void database.exec(statements)),
    runAsync: (statement, parameters) =>
      runQuery(() => database.prepare(statement).run(parameters)),
    getAllAsync: (statement, parameters) =>
      runQuery(() => database.prepare(statement).all(parameters) as never[]),
  };
}
