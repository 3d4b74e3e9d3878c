import type { Bounds, Coordinate } from '@lookabout/domain';
import { sql } from 'drizzle-orm';
import { check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const towns = pgTable(
  'towns',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    timeZone: text().notNull(),
    /** ISO 3166-1 alpha-2, upper case. With `region` it selects the public holidays. */
    countryCode: text().notNull(),
    region: text(),
    bounds: jsonb().$type<Bounds>(),
    center: jsonb().$type<Coordinate>(),
    operatorName: text().notNull().default(''),
    operatorAddress: text().notNull().default(''),
    operatorPhone: text(),
    operatorEmail: text(),
    operatorWebsite: text(),
    privacyPolicy: text().notNull().default(''),
    legalNotice: text().notNull().default(''),
  },
  (table) => [check('towns_single_row', sql`${table.id} = 1`)],
);
