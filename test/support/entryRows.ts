import type { EntryRow, HistoryQuery, HistoryStore, NewEntryRow } from '@/types/storage';

/** Returns a row for storage tests. Its JSON columns are not a readable calculation. */
export function createRow(id: string, overrides: Partial<NewEntryRow> = {}): NewEntryRow {
  return {
    id,
    module: 'asphalt',
    unitSystem: 'imperial',
    inputs: '{"length":304.8}',
    outputs: '{"mass":131541.7873}',
    headline: '145.00 tons',
    note: '',
    createdAt: '2026-05-04T07:30:00.000Z',
    updatedAt: '2026-05-04T07:30:00.000Z',
    ...overrides,
  };
}

export function listRows(store: HistoryStore, query: Partial<HistoryQuery> = {}): EntryRow[] {
  return store.listEntries({ module: null, searchText: '', limit: 100, ...query });
}

export function listIds(store: HistoryStore, query: Partial<HistoryQuery> = {}): string[] {
  return listRows(store, query).map((row) => row.id);
}
