import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from '@/types/database';
import { NewerDatabaseError } from '@/utils/NewerDatabaseError';
import migrations from './migrations/migrations';

/** Returns the timestamp of the newest applied migration, or 0 for a new database. */
function readSchemaTimestamp(database: Database): number {
  const tables = database.all(sql`SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'`);
  if (tables.length === 0) return 0;
  const [row] = database.values(sql`SELECT max(created_at) FROM __drizzle_migrations`);
  return Number(row?.[0]);
}

/** Applies pending migrations in one transaction. On any failure the data is left unchanged. */
export async function migrateDatabase(database: Database): Promise<void> {
  const supportedTimestamp = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  const schemaTimestamp = readSchemaTimestamp(database);
  if (schemaTimestamp > supportedTimestamp) {
    throw new NewerDatabaseError(
      `Schema timestamp ${schemaTimestamp} is newer than the supported ${supportedTimestamp}`,
    );
  }
  await migrate(database as Parameters<typeof migrate>[0], migrations);
}
