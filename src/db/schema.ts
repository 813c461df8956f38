import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settingsTable = sqliteTable('Settings', {
  /** Always 1: the table has a single row. */
  id: integer().primaryKey(),
  unitSystem: text().notNull(),
  decimals: integer().notNull(),
  asphaltDensityPcf: real().notNull(),
  historyLimit: integer().notNull(),
  appearance: text().notNull(),
  keepScreenOn: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
});

export const presetTable = sqliteTable('MaterialPreset', {
  id: text().primaryKey(),
  module: text().notNull(),
  name: text().notNull(),
  density: real().notNull(),
  swellPct: real(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
});

export const entryTable = sqliteTable(
  'CalcEntry',
  {
    /** AUTOINCREMENT never reuses a value, so Undo can restore a row to its position. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    module: text().notNull(),
    unitSystem: text().notNull(),
    inputs: text().notNull(),
    outputs: text().notNull(),
    headline: text().notNull(),
    note: text().notNull(),
    normalizedNote: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('CalcEntry_module').on(table.module),
    // A search scans this narrow index of the entries that have a note, not the JSON columns.
    index('CalcEntry_search')
      .on(table.sequence, table.module, table.normalizedNote)
      .where(sql`"normalizedNote" <> ''`),
  ],
);
