import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

// PostgreSQL accepts at most 65,535 parameters a statement. These fragments use one for any input size.

export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Returns a SELECT of `rows` for `insert(table).select(...)`. */
export function selectRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][],
): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(columnDefinitions, sql`, `)})`;
}

/** Returns the `set` of an upsert that takes every column from the rejected row. */
export function setAllColumns(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
}
