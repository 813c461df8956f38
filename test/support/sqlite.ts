import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database as Connection } from 'sql.js';
import type { Database } from '@/types/database';

/** Opens a real SQLite database in memory: empty, or a copy of the file content in `bytes`. */
export async function openTestDatabase(
  bytes?: Uint8Array,
): Promise<{ connection: Connection; database: Database }> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes?.slice());
  return { connection, database: drizzle(connection) };
}
