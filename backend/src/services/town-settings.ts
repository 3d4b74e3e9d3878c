import { isDeepStrictEqual } from 'node:util';
import type { QueryExecutor } from '../core/database';
import { towns } from '../models/town';
import type { ContentChange } from './content-transaction';

export type TownRecord = typeof towns.$inferSelect;
export type TownFields = Omit<typeof towns.$inferInsert, 'id'>;

export async function findTown(executor: QueryExecutor): Promise<TownRecord | null> {
  return (await executor.select().from(towns)).at(0) ?? null;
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
