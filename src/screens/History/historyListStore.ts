import { createStore, type StoreApi } from 'zustand';
import type { EntryRow, HistoryFilter, HistoryStore } from '@/types/storage';
import { tryOperation } from '@/utils/tryOperation';

const PAGE_SIZE = 30;

export const NO_FILTER: HistoryFilter = { module: null, searchText: '' };

export interface HistoryListState {
  filter: HistoryFilter;
  /** The pages read so far, newest first. */
  rows: EntryRow[];
  hasMore: boolean;
  /** The count of all entries, whatever the filter. */
  entryCount: number;
  hasFailed: boolean;
  setFilter(changes: Partial<HistoryFilter>): void;
  loadNextPage(): void;
  /** Reads the loaded range again, so that the scroll position survives a change. */
  reloadRows(): void;
}

/** Reads are synchronous, so they are paged to keep each one short. */
export function createHistoryListStore(getHistory: () => HistoryStore): StoreApi<HistoryListState> {
  const store = createStore<HistoryListState>((set, get) => {
    function readRows(filter: HistoryFilter, keptRows: EntryRow[], limit: number): void {
      const beforeSequence = keptRows.at(-1)?.sequence;
      const result = tryOperation(() =>
        getHistory().listEntries({ ...filter, limit, beforeSequence }),
      );
      if (!result.succeeded) return set({ filter, hasFailed: true });
      const rows = [...keptRows, ...result.value];
      set({ filter, rows, hasMore: result.value.length === limit, hasFailed: false });
    }

    return {
      filter: NO_FILTER,
      rows: [],
      hasMore: false,
      entryCount: 0,
      hasFailed: false,

      setFilter: (changes) => readRows({ ...get().filter, ...changes }, [], PAGE_SIZE),

      loadNextPage: () => {
        const { filter, rows, hasMore } = get();
        if (hasMore) readRows(filter, rows, PAGE_SIZE);
      },

      reloadRows: () => {
        const count = tryOperation(() => getHistory().countEntries());
        if (!count.succeeded) return set({ hasFailed: true });
        set({ entryCount: count.value });
        readRows(get().filter, [], Math.max(get().rows.length, PAGE_SIZE));
      },
    };
  });
  store.getState().reloadRows();
  return store;
}
