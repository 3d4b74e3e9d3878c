import { isDeepStrictEqual } from 'node:util';
import type { QueryExecutor } from '../core/database';
import { ConflictError } from '../core/errors';
import { towns } from '../models/town';
import type { ContentChange } from './content-transaction';

export type TownRecord = typeof towns.$inferSelect;
export type TownFields = Omit<typeof towns.$inferInsert, 'id'>;

export async function findTown(executor: QueryExecutor): Promise<TownRecord | null> {
  return (await executor.select().from(towns)).at(0) ?? null;
}

export async function getTown(executor: QueryExecutor): Promise<TownRecord> {
  const town = await findTown(executor);
  if (!town) throw new ConflictError('Save the name of the town first.');
  return town;
}

/** Creates the town or updates the given `fields` of it. */
export async function saveTown(
  { transaction, raiseVersion }: ContentChange,
  fields: TownFields,
): Promise<void> {
  const town = await findTown(transaction);
  if (isDeepStrictEqual(town, { ...town, ...fields })) return;

  raiseVersion();
  await transaction
    .insert(towns)
    .values(fields)
    .onConflictDoUpdate({ target: towns.id, set: fields });
}
