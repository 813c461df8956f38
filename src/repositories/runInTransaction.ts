import type { Database } from '@/types/database';

const databasesInTransaction = new WeakSet<Database>();

/**
 * Commits the synchronous `writes`, or none of them if one throws. A nested call joins the open
 * transaction, because SQLite rejects a second BEGIN.
 */
export function runInTransaction<Result>(database: Database, writes: () => Result): Result {
  if (databasesInTransaction.has(database)) return writes();
  databasesInTransaction.add(database);
  try {
    return database.transaction(writes);
  } finally {
    databasesInTransaction.delete(database);
  }
}
