import { desc, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { contentRevisions } from '../models/content-revision';

export interface ContentRevision {
  version: number;
  revisionId: string | null;
}

export interface ContentChange {
  transaction: QueryExecutor;
  /** Declares that the feed changes, and returns the one version that this transaction commits. */
  raiseVersion: () => number;
}

export async function getCurrentRevision(executor: QueryExecutor): Promise<ContentRevision> {
  const revisions = await executor
    .select({ version: contentRevisions.version, revisionId: contentRevisions.revisionId })
    .from(contentRevisions)
    .orderBy(desc(contentRevisions.version))
    .limit(1);
  return revisions.at(0) ?? { version: 0, revisionId: null };
}

/**
 * Runs `write` in a transaction that excludes other content writers, so versions commit in
 * ascending order and a delta cannot miss a change. Readers are not blocked.
 */
export function writeContent<Result>(
  database: Database,
  write: (change: ContentChange) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${contentRevisions} in exclusive mode`);
    const { version: currentVersion } = await getCurrentRevision(transaction);
    let version = currentVersion;
    const raiseVersion = (): number => {
      version = currentVersion + 1;
      return version;
    };

    const result = await write({ transaction, raiseVersion });
    if (version > currentVersion) await transaction.insert(contentRevisions).values({ version });
    return result;
  });
}
