import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle connection. Each entry point supplies its own SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
