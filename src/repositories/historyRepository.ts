import { and, count, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import { entryTable } from '@/db/schema';
import type { Database } from '@/types/database';
import type { EntryRow, HistoryQuery, HistoryStore, NewEntryRow } from '@/types/storage';
import { normalizeNote } from '@/utils/notes';
import { runInTransaction } from './runInTransaction';

const { placeholder } = sql;
const { normalizedNote, ...rowColumns } = getTableColumns(entryTable);

const HAS_ID = eq(entryTable.id, placeholder('id'));
// One JSON array binds any number of ids to a statement that is prepared once.
const HAS_LISTED_ID = sql`${entryTable.id} IN (SELECT value FROM json_each(${placeholder('idsJson')}))`;
const HAS_MODULE = eq(entryTable.module, placeholder('module'));
// The first term lets SQLite use the partial search index.
const MATCHES_NOTE = sql`${normalizedNote} <> '' AND ${normalizedNote} LIKE ${placeholder('pattern')} ESCAPE '\\'`;
// The unary + stops SQLite from choosing the module index, which would read every row's JSON.
const MATCHES_MODULE_AND_NOTE = sql`${MATCHES_NOTE} AND +${HAS_MODULE}`;

/** Longer than any normalized note, and within SQLite's limit on a LIKE pattern. */
const MAXIMUM_SEARCH_LENGTH = 1000;

function createLikePattern(searchText: string): string {
  const normalizedText = normalizeNote(searchText).slice(0, MAXIMUM_SEARCH_LENGTH);
  return `%${normalizedText.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The history statements are prepared once, because Drizzle's Expo driver never finalizes one. */
export function createHistoryRepository(database: Database): HistoryStore {
  function prepareList(filter?: SQL): { all(values: Record<string, unknown>): EntryRow[] } {
    return database
      .select(rowColumns)
      .from(entryTable)
      .where(and(lt(entryTable.sequence, placeholder('beforeSequence')), filter))
      .orderBy(desc(entryTable.sequence))
      .limit(placeholder('limit'))
      .prepare();
  }

  const listAll = prepareList();
  const listByModule = prepareList(HAS_MODULE);
  const listByNote = prepareList(MATCHES_NOTE);
  const listByModuleAndNote = prepareList(MATCHES_MODULE_AND_NOTE);
  const selectById = database.select(rowColumns).from(entryTable).where(HAS_ID).prepare();
  const selectByIds = database.select(rowColumns).from(entryTable).where(HAS_LISTED_ID).prepare();
  const selectCount = database.select({ rowCount: count() }).from(entryTable).prepare();
  const deleteByIds = database.delete(entryTable).where(HAS_LISTED_ID).prepare();
  const deleteAll = database.delete(entryTable).prepare();
  const deleteOldest = database
    .delete(entryTable)
    .where(
      sql`sequence IN (SELECT sequence FROM ${entryTable} ORDER BY sequence LIMIT ${placeholder('excessCount')})`,
    )
    .prepare();
  const updateNote = database
    .update(entryTable)
    .set({
      note: sql`${placeholder('note')}`,
      normalizedNote: sql`${placeholder('normalizedNote')}`,
      updatedAt: sql`${placeholder('updatedAt')}`,
    })
    .where(HAS_ID)
    .prepare();
  const insert = database
    .insert(entryTable)
    .values({
      sequence: placeholder('sequence'),
      id: placeholder('id'),
      module: placeholder('module'),
      unitSystem: placeholder('unitSystem'),
      inputs: placeholder('inputs'),
      outputs: placeholder('outputs'),
      headline: placeholder('headline'),
      note: placeholder('note'),
      normalizedNote: placeholder('normalizedNote'),
      createdAt: placeholder('createdAt'),
      updatedAt: placeholder('updatedAt'),
    })
    .prepare();

  /** A row without a sequence gets the next one. */
  function insertRow(row: NewEntryRow | EntryRow): void {
    insert.run({ sequence: null, ...row, normalizedNote: normalizeNote(row.note) });
  }

  function listEntries(query: HistoryQuery): EntryRow[] {
    const { module, limit, beforeSequence = Number.MAX_SAFE_INTEGER } = query;
    const searchText = query.searchText.trim();
    const values = { module, limit, beforeSequence, pattern: createLikePattern(searchText) };
    if (searchText === '') return (module ? listByModule : listAll).all(values);
    return (module ? listByModuleAndNote : listByNote).all(values);
  }

  function countEntries(): number {
    return selectCount.get()?.rowCount ?? 0;
  }

  function trimEntries(historyLimit: number): void {
    deleteOldest.run({ excessCount: Math.max(countEntries() - historyLimit, 0) });
  }

  return {
    listEntries,
    countEntries,
    trimEntries,
    findEntry: (id) => selectById.get({ id }),
    insertEntry: (row, historyLimit) =>
      runInTransaction(database, () => {
        insertRow(row);
        trimEntries(historyLimit);
      }),
    updateNote: (id, note, updatedAt) => {
      updateNote.run({ id, note, normalizedNote: normalizeNote(note), updatedAt });
    },
    deleteEntries: (ids) =>
      runInTransaction(database, () => {
        const values = { idsJson: JSON.stringify(ids) };
        const rows = selectByIds.all(values);
        deleteByIds.run(values);
        return rows;
      }),
    restoreEntries: (rows) => runInTransaction(database, () => rows.forEach(insertRow)),
    clearEntries: () => {
      deleteAll.run();
    },
  };
}
