import type { EntryRow, NewEntryRow } from '@/types/storage';
import { createTestServices } from './testServices';

/** Returns test services whose database holds `rows`, given oldest first. */
export async function createSeededServices(rows: NewEntryRow[], options = {}) {
  const services = createTestServices(options);
  const { history, runInTransaction } = await services.openStorage();
  runInTransaction(() => rows.forEach((row) => history.insertEntry(row, rows.length)));
  return services;
}

/** Reads the history table directly, oldest first. */
export function readStoredRows(services): EntryRow[] {
  const [table] = services.getConnection().exec('SELECT * FROM CalcEntry ORDER BY sequence');
  if (!table) return [];
  return table.values.map((values) =>
    Object.fromEntries(table.columns.map((column, index) => [column, values[index]])),
  );
}

/** While `isReadOnly` is true, SQLite refuses every write, as it does on a full disk. */
export function setDatabaseReadOnly(services, isReadOnly: boolean) {
  services.getConnection().run(`PRAGMA query_only = ${isReadOnly}`);
}
