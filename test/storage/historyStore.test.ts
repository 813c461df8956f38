import { openSqliteStorage } from '@/repositories/openSqliteStorage';
import type { HistoryStore } from '@/types/storage';
import { createRow, listIds, listRows } from '../support/entryRows';
import { InMemoryHistoryStore } from '../support/InMemoryHistoryStore';
import { openTestDatabase } from '../support/sqlite';

const HISTORY_LIMIT = 500;
const EDITED_AT = '2026-06-01T12:00:00.000Z';

async function createSqliteStore(): Promise<HistoryStore> {
  const { database } = await openTestDatabase();
  return (await openSqliteStorage(database)).history;
}

describe.each([
  ['InMemoryHistoryStore', async () => new InMemoryHistoryStore()],
  ['the SQLite repository', createSqliteStore],
])('HistoryStore contract: %s', (_name, createStore) => {
  let store: HistoryStore;

  function insertIds(...ids: string[]): void {
    ids.forEach((id) => store.insertEntry(createRow(id), HISTORY_LIMIT));
  }

  beforeEach(async () => {
    store = await createStore();
  });

  describe('reading', () => {
    test('starts empty', () => {
      expect(listIds(store)).toEqual([]);
      expect(store.countEntries()).toBe(0);
    });

    test('returns every column as it was inserted', () => {
      const row = createRow('a', { note: 'Étape 2 🚧 "north"' });
      store.insertEntry(row, HISTORY_LIMIT);
      expect(store.findEntry('a')).toEqual({ ...row, sequence: 1 });
    });

    test('returns undefined for an unknown id', () => {
      insertIds('a');
      expect(store.findEntry('b')).toBeUndefined();
    });

    test('lists the newest row first', () => {
      insertIds('b', 'c', 'a');
      expect(listIds(store)).toEqual(['a', 'c', 'b']);
    });

    test('continues a page without a repeat when a row was inserted in between', () => {
      insertIds('a', 'b', 'c', 'd', 'e');
      const firstPage = listRows(store, { limit: 2 });
      insertIds('f');
      expect(firstPage.map((row) => row.id)).toEqual(['e', 'd']);
      expect(listIds(store, { limit: 2, beforeSequence: firstPage[1].sequence })).toEqual([
        'c',
        'b',
      ]);
    });

    test('filters by module', () => {
      store.insertEntry(createRow('a', { module: 'trench' }), HISTORY_LIMIT);
      insertIds('b');
      expect(listIds(store, { module: 'trench' })).toEqual(['a']);
    });
  });

  describe('search', () => {
    const NOTES = ['2% crown', '20 ton load', 'lane_1', 'lane 1', 'A\\B', 'ÉTAPE', 'Straße 🚧', ''];

    beforeEach(() => {
      NOTES.forEach((note) => store.insertEntry(createRow(note, { note }), HISTORY_LIMIT));
    });

    test.each([
      ['2%', ['2% crown']],
      ['%', ['2% crown']],
      ['lane_', ['lane_1']],
      ['\\', ['A\\B']],
      ['TON', ['20 ton load']],
      ['  ton ', ['20 ton load']],
      ['étape', ['ÉTAPE']],
      ['e\u0301tape', ['ÉTAPE']],
      ['STRASSE', ['Straße 🚧']],
      ['🚧', ['Straße 🚧']],
      ['lane', ['lane 1', 'lane_1']],
      ["' OR 1=1", []],
    ])('%j matches %j', (searchText, expectedIds) => {
      expect(listIds(store, { searchText })).toEqual(expectedIds);
    });

    test('blank text matches every row, with or without a note', () => {
      expect(listIds(store, { searchText: ' ' })).toHaveLength(NOTES.length);
    });

    test('a 100,000-character paste matches nothing', () => {
      expect(listIds(store, { searchText: 'a'.repeat(100_000) })).toEqual([]);
    });

    test('combines with the module filter', () => {
      store.insertEntry(createRow('a', { module: 'grade', note: 'lane 2' }), HISTORY_LIMIT);
      expect(listIds(store, { module: 'grade', searchText: 'lane' })).toEqual(['a']);
    });

    test('follows a note edit', () => {
      store.updateNote('ÉTAPE', 'Überbau', EDITED_AT);
      expect(listIds(store, { searchText: 'étape' })).toEqual([]);
      expect(listIds(store, { searchText: 'über' })).toEqual(['ÉTAPE']);
    });
  });

  describe('updateNote', () => {
    test('changes only note and updatedAt', () => {
      insertIds('a');
      store.updateNote('a', 'Ramp B', EDITED_AT);
      const expectedRow = createRow('a', { note: 'Ramp B', updatedAt: EDITED_AT });
      expect(store.findEntry('a')).toEqual({ ...expectedRow, sequence: 1 });
    });

    test('does not reorder the list', () => {
      insertIds('a', 'b');
      store.updateNote('a', 'Ramp B', EDITED_AT);
      expect(listIds(store)).toEqual(['b', 'a']);
    });
  });

  describe('trimming', () => {
    test('an insert beyond the limit deletes the oldest row', () => {
      insertIds('a', 'b');
      store.insertEntry(createRow('c'), 2);
      expect(listIds(store)).toEqual(['c', 'b']);
    });

    test('keeps the new row after the clock was set back', () => {
      insertIds('a', 'b');
      store.insertEntry(createRow('c', { createdAt: '2001-01-01T00:00:00.000Z' }), 2);
      expect(listIds(store)).toEqual(['c', 'b']);
    });

    test('a failed insert trims nothing', () => {
      insertIds('a', 'b', 'c');
      expect(() => store.insertEntry(createRow('c'), 1)).toThrow();
      expect(listIds(store)).toEqual(['c', 'b', 'a']);
    });

    test.each([
      [1, ['c']],
      [3, ['c', 'b', 'a']],
      [50, ['c', 'b', 'a']],
    ])('trimEntries(%i) keeps %j', (historyLimit, expectedIds) => {
      insertIds('a', 'b', 'c');
      store.trimEntries(historyLimit);
      expect(listIds(store)).toEqual(expectedIds);
    });
  });

  describe('delete and restore', () => {
    test('deleteEntries removes and returns the rows that exist', () => {
      insertIds('a', 'b', 'c');
      expect(store.deleteEntries(['a', 'unknown', 'c']).map((row) => row.id)).toEqual(['a', 'c']);
      expect(listIds(store)).toEqual(['b']);
    });

    test('restores the same id, note, timestamps and position', () => {
      insertIds('a', 'b', 'c');
      store.updateNote('b', 'Ramp B', EDITED_AT);
      const originalRows = listRows(store);
      store.restoreEntries(store.deleteEntries(['b']));
      expect(listRows(store)).toEqual(originalRows);
    });

    test('a restored note is searchable', () => {
      store.insertEntry(createRow('a', { note: 'ÉTAPE' }), HISTORY_LIMIT);
      store.restoreEntries(store.deleteEntries(['a']));
      expect(listIds(store, { searchText: 'étape' })).toEqual(['a']);
    });

    test('restores without trimming when a later insert reached the limit', () => {
      insertIds('a', 'b');
      const deletedRows = store.deleteEntries(['b']);
      store.insertEntry(createRow('c'), 2);
      store.restoreEntries(deletedRows);
      expect(listIds(store)).toEqual(['c', 'b', 'a']);
    });

    test('restores no row when one of them is already stored', () => {
      insertIds('a', 'b');
      const rows = listRows(store);
      store.deleteEntries(['b']);
      expect(() => store.restoreEntries(rows)).toThrow();
      expect(listIds(store)).toEqual(['a']);
    });

    test('clearEntries deletes every row', () => {
      insertIds('a', 'b');
      store.clearEntries();
      expect(store.countEntries()).toBe(0);
    });
  });
});

describe('InMemoryHistoryStore failure injection', () => {
  test('failNextWrite fails exactly one write', () => {
    const store = new InMemoryHistoryStore();
    store.failNextWrite();
    expect(() => store.insertEntry(createRow('a'), HISTORY_LIMIT)).toThrow('write failure');
    store.insertEntry(createRow('b'), HISTORY_LIMIT);
    expect(listIds(store)).toEqual(['b']);
  });

  test('failNextRead fails exactly one read', () => {
    const store = new InMemoryHistoryStore();
    store.failNextRead();
    expect(() => listIds(store)).toThrow('read failure');
    expect(listIds(store)).toEqual([]);
  });
});
