import type { WheelchairAccess } from '@lookabout/domain';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { categories } from './category';

export const places = pgTable(
  'places',
  {
    id: text().primaryKey(),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    name: text().notNull(),
    description: text().notNull(),
    descriptionCredit: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    street: text().notNull(),
    postcode: text().notNull(),
    city: text().notNull(),
    phone: text(),
    email: text(),
    website: text(),
    isBusiness: boolean().notNull(),
    wheelchair: text().$type<WheelchairAccess>(),
    keywords: text().array().notNull(),
    hoursText: text(),
    deleted: boolean().notNull(),
    /** For example "way/254154168". */
    osmId: text().unique(),
    /** The `opening_hours` value from which the hours are generated and renewed. */
    hoursExpression: text(),
    /** Fields that the operator set. An OSM import leaves them unchanged. */
    editedFields: text().array().notNull(),
    isMissingFromExtract: boolean().notNull(),
    /** Content version of the last change to the place, its hours or its images. */
    contentVersion: integer().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.contentVersion), index().on(table.categoryId)],
);

export const openingHours = pgTable(
  'opening_hours',
  {
    placeId: text()
      .notNull()
      .references(() => places.id),
    weekday: smallint().notNull(),
    opens: text().notNull(),
    closes: text().notNull(),
    note: text(),
  },
  (table) => [index().on(table.placeId)],
);

export const specialHours = pgTable(
  'special_hours',
  {
    placeId: text()
      .notNull()
      .references(() => places.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    opens: text(),
    closes: text(),
    note: text(),
  },
  (table) => [index().on(table.placeId)],
);
